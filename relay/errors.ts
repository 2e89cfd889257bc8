import {DatabaseError} from 'pg';
import {z, ZodError} from 'zod';

import {describeZodError} from 'utils/describeZodError';

/** The SQLSTATE class whose messages quote the offending value. */
const DATA_EXCEPTION_CLASS = '22';

/** `zones[0].county: Expected a code such as COC031`, for each issue. */
export function describeIssues({issues}: ZodError): string {
  return issues.map(({path, message}) => `${z.core.toDotPath(path) || 'body'}: ${message}`).join('; ');
}

/** Returns the part of `error` that is safe to log. Its other properties can hold a token, an address or a password. */
export function getLoggableMessage(error: unknown): string {
  if (error instanceof ZodError) {
    return describeZodError(error);
  }
  if (error instanceof DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS)) {
    return `PostgreSQL data exception ${error.code}`;
  }
  // Node reports a host whose addresses all refuse the connection as an AggregateError with no message.
  if (error instanceof AggregateError) {
    return getLoggableMessage(error.errors[0]);
  }
  return error instanceof Error ? error.message : 'Unknown error';
}
