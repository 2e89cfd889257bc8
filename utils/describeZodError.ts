import type {ZodError} from 'zod';

/** Returns the code and path of the first issue, such as `invalid_type at properties.periods`, and no input value. */
export function describeZodError(error: ZodError): string {
  const [issue] = error.issues;
  return issue ? `${issue.code} at ${issue.path.join('.') || 'root'}` : error.name;
}
