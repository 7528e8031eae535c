import accepts from '@fastify/accepts';
import rateLimit from '@fastify/rate-limit';
import { drizzle } from 'drizzle-orm/node-postgres';
import Fastify, {
  errorCodes,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { Pool } from 'pg';

import { ClientError } from './client-error';
import { migrateDatabase } from './database/database';
import { createRateLimitStore } from './database/rate-limit-store';
import type { PaymentProvider } from './payments/payment-provider';
import { registerRoutes } from './routes';
import type { Settings } from './settings';

const BODY_LIMIT_BYTES = 1024;
const REQUEST_TIMEOUT_MS = 30_000;
const CONNECTION_TIMEOUT_MS = 5000;

interface ServerOptions {
  readonly settings: Settings;
  readonly paymentProvider: PaymentProvider;
  readonly logStream: { write: (line: string) => void };
}

/** Any other error is a 500, including one that carries the 4xx status of a response from the payment provider. */
function isClientError(error: FastifyError): boolean {
  return error instanceof ClientError || Object.hasOwn(errorCodes, error.code);
}

function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  if (isClientError(error)) return reply.send(error);
  request.log.error(error);
  return reply.code(500).send({ message: 'Internal server error.' });
}

/** Migrates the database and returns a server that is not listening yet. Closing it closes its connection pool. */
export async function createServer({ settings, paymentProvider, logStream }: ServerOptions): Promise<FastifyInstance> {
  const server = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.TRUSTED_PROXIES,
    logger: {
      stream: logStream,
      // The defaults log the client's address and every property of an error, such as a webhook's payload.
      serializers: {
        req: ({ method, url }) => ({ method, url }),
        err: ({ name, message, stack = '', cause }) => ({
          type: name,
          message,
          stack,
          cause: cause instanceof Error ? cause.message : undefined,
        }),
      },
    },
  });

  const pool = new Pool({ connectionString: settings.DATABASE_URL, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // Without these listeners a lost connection, idle or inside a transaction, would end the process.
  pool.on('error', (error) => server.log.error(error));
  pool.on('connect', (client) => client.on('error', (error) => server.log.error(error)));
  server.addHook('onClose', () => pool.end());
  await migrateDatabase(pool);
  const database = drizzle(pool);

  // A keep-alive connection that is busy when the shutdown starts would otherwise delay it until its idle timeout.
  server.addHook('onSend', async (_request, reply) => {
    if (!server.server.listening) reply.header('Connection', 'close');
  });
  server.setErrorHandler(sendError);
  await server.register(accepts);
  await server.register(rateLimit, {
    global: false,
    store: createRateLimitStore(database, settings.RATE_LIMIT_SECRET),
    errorResponseBuilder: (_request, { after }) => new ClientError(429, `Rate limit exceeded. Retry in ${after}.`),
  });
  registerRoutes(server, { database, paymentProvider }, settings.PURCHASE_SERVER_URL);
  return server;
}
