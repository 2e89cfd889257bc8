import {json as readJson} from 'node:stream/consumers';
import {z} from 'zod';

import {
  createJsonResponse,
  type JsonResponse,
  type LoopbackServer,
  startLoopbackServer,
} from 'dev/relay/loopbackServer';

const MAX_ANDROID_TOKEN_COUNT = 500;

/** The fields of a Gorush notification that the relay uses. Unlike Gorush, the fake refuses a misspelled field. */
const notificationSchema = z.strictObject({
  platform: z.literal([1, 2]).transform(code => (code === 1 ? 'ios' : 'android')),
  tokens: z.array(z.string()).min(1),
  title: z.string(),
  message: z.string(),
  priority: z.enum(['normal', 'high']),
  sound: z.string(),
  data: z.record(z.string(), z.unknown()),
  topic: z.string().optional(),
  push_type: z.string().optional(),
  collapse_id: z.string().max(64).optional(),
  expiration: z.int().optional(),
  interruption_level: z.enum(['passive', 'active', 'time-sensitive', 'critical']).optional(),
  android: z
    .strictObject({
      priority: z.enum(['normal', 'high']),
      ttl: z.string().regex(/^\d+s$/),
      notification: z.strictObject({channel_id: z.string(), tag: z.string()}),
    })
    .optional(),
});
export type PushNotification = z.infer<typeof notificationSchema>;

const requestSchema = z.strictObject({notifications: z.tuple([notificationSchema])});

/** The server reads these properties on each request, so a caller can change them at any time. */
export interface PushServerBehavior {
  /** Receives each notification with those of its tokens that APNs or FCM would have accepted. */
  onPush?: (notification: PushNotification) => void | Promise<void>;
  /** Runs first. A response replaces the normal one and nothing is pushed. A rejection closes the connection. */
  interceptRequest?: (notification: PushNotification) => JsonResponse | undefined | Promise<JsonResponse | undefined>;
  /** Returns the error of APNs or FCM for `token`. */
  getTokenError?: (token: string) => string | undefined;
  disabledPlatform?: PushNotification['platform'];
  bearerToken?: string;
}

function getError(
  {platform, tokens}: PushNotification,
  token: string,
  behavior: PushServerBehavior,
): string | undefined {
  return platform === 'android' && tokens.length > MAX_ANDROID_TOKEN_COUNT
    ? `more than ${MAX_ANDROID_TOKEN_COUNT} tokens`
    : behavior.getTokenError?.(token);
}

async function pushNotification(notification: PushNotification, behavior: PushServerBehavior): Promise<JsonResponse> {
  const {platform, message} = notification;
  const tokens = platform === behavior.disabledPlatform ? [] : notification.tokens;
  const results = tokens.map(token => ({token, error: getError(notification, token, behavior)}));
  const acceptedTokens = results.filter(({error}) => error === undefined).map(({token}) => token);
  await behavior.onPush?.({...notification, tokens: acceptedTokens});
  const logs = results
    .filter(({error}) => error !== undefined)
    .map(result => ({type: 'failed-push', platform, message, ...result}));
  return createJsonResponse(200, {success: 'ok', counts: tokens.length, logs});
}

/** Serves `POST /api/push` as Gorush does with `core.sync: true` and `log.hide_token: false`. */
export function startFakePushServer(behavior: PushServerBehavior): Promise<LoopbackServer> {
  return startLoopbackServer(async request => {
    if (request.method !== 'POST' || request.url !== '/api/push') {
      return createJsonResponse(404, {code: 404, message: 'Not found'});
    }
    if (behavior.bearerToken && request.headers.authorization !== `Bearer ${behavior.bearerToken}`) {
      return createJsonResponse(401, {code: 401, message: 'Unauthorized'});
    }
    const result = requestSchema.safeParse(await readJson(request));
    if (!result.success) {
      return createJsonResponse(400, {code: 400, message: result.error.message});
    }
    const [notification] = result.data.notifications;
    return (await behavior.interceptRequest?.(notification)) ?? pushNotification(notification, behavior);
  });
}
