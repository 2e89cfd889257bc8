import rateLimit from '@fastify/rate-limit';
import fastify, {type FastifyError, type FastifyInstance} from 'fastify';
import {ZodError} from 'zod';

import {createPool} from 'relay/database/connection';
import {deleteSubscriptionByToken, saveSubscription} from 'relay/database/subscriptions';
import {describeIssues, getLoggableMessage} from 'relay/errors';
import {createHealthCheck} from 'relay/http/health';
import {subscriptionRequestSchema} from 'relay/http/subscriptionRequest';
import type {RelaySettings} from 'relay/settings';
import {logger} from 'utils/logger';
import {MINUTE_MS, SECOND_MS} from 'utils/time';

const MAX_BODY_BYTES = 8 * 1024;
const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const CONNECTION_COUNT = 5;
/** The rate limiter forgets the least recent addresses beyond this count. */
const MAX_TRACKED_ADDRESS_COUNT = 50_000;

interface ErrorResponse {
  statusCode: number;
  message: string;
}

function createErrorResponse(error: FastifyError | ZodError): ErrorResponse {
  if (error instanceof ZodError) {
    return {statusCode: 400, message: describeIssues(error)};
  }
  if (error.statusCode === 413) {
    return {statusCode: 413, message: `body: Expected at most ${MAX_BODY_BYTES} bytes`};
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return {statusCode: error.statusCode, message: error.message};
  }
  logger.error(`A request failed: ${getLoggableMessage(error)}`);
  return {statusCode: 503, message: 'The relay is unavailable. Repeat the request later.'};
}

/** Fastify's own logger stays off, because its lines have the client's address. */
export async function createServer(settings: RelaySettings): Promise<FastifyInstance> {
  const pool = createPool(settings.databaseUrl, CONNECTION_COUNT);
  const checkHealth = createHealthCheck(pool, settings);
  const server = fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustedProxies,
  });
  await server.register(rateLimit, {
    max: settings.rateLimitPerMinute,
    timeWindow: MINUTE_MS,
    cache: MAX_TRACKED_ADDRESS_COUNT,
  });
  server.addHook('onClose', () => pool.end());
  server.setErrorHandler<FastifyError | ZodError>((error, _request, reply) => {
    const response = createErrorResponse(error);
    return reply.code(response.statusCode).send(response);
  });

  server.put('/v1/subscription', async (request, reply) => {
    const {token, zones} = subscriptionRequestSchema.parse(request.body);
    await (zones.length > 0 ? saveSubscription(pool, token, zones) : deleteSubscriptionByToken(pool, token));
    return reply.code(204).send();
  });

  // A 429 would tell the phones behind one carrier address that the relay is down.
  server.get('/health', {config: {rateLimit: false}}, async (_request, reply) => {
    const report = await checkHealth();
    const statusCode = report.problems.length === 0 ? 200 : 503;
    return reply.code(statusCode).header('Cache-Control', 'no-store').send(report);
  });
  return server;
}
