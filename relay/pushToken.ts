import {z} from 'zod';

export const platformSchema = z.enum(['ios', 'android']);
export type Platform = z.infer<typeof platformSchema>;

/** The characters of APNs and FCM tokens. Others are unsafe: the push server puts an iOS token into a URL. */
export const pushTokenSchema = z
  .string()
  .regex(
    /^(ios|android):[\w:-]{1,1024}$/,
    'Expected "ios:" or "android:", then 1 to 1024 letters, digits, "_", "-" or ":"',
  );

/** Returns the token as APNs or FCM issued it. */
export function removePlatformPrefix(pushToken: string): string {
  return pushToken.slice(pushToken.indexOf(':') + 1);
}
