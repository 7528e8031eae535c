import { type ArkErrors, type } from 'arktype';
import { sql } from 'drizzle-orm';
import type { FastifyInstance, RouteShorthandOptions } from 'fastify';

import { credentialsSchema, entitlementRequestSchema } from '../../src/purchases/purchase-api';
import { ClientError } from './client-error';
import { getEntitlement, refreshCheckout, restorePurchase, type ServerServices, startCheckout } from './purchases';
import { renderReturnPage } from './return-page';

const WEBHOOK_BODY_LIMIT_BYTES = 256 * 1024;

/** arktype's own messages quote the rejected value, which can be a secret, so the error names only the fields. */
function parseBody<Body>(schema: (body: unknown) => Body | ArkErrors, body: unknown): Body {
  const result = schema(body);
  if (result instanceof type.errors) {
    const fieldNames = result.issues.map(({ path }) => ['body', ...path].join('.')).join(', ');
    throw new ClientError(400, `Missing or invalid: ${fieldNames}.`);
  }
  return result;
}

function limitRequests(groupId: string, maxRequestCount: number): RouteShorthandOptions {
  return { config: { rateLimit: { groupId, max: maxRequestCount, timeWindow: '10 minutes' } } };
}

export function registerRoutes(server: FastifyInstance, services: ServerServices, serverUrl: string): void {
  const returnUrl = new URL('/return', serverUrl).href;

  server.get('/health', async () => {
    await services.database.execute(sql`SELECT 1`);
    return { status: 'ok' };
  });

  server.post('/checkout', limitRequests('checkout', 20), ({ body }) =>
    startCheckout(services, parseBody(credentialsSchema, body), returnUrl),
  );

  server.post('/restore', limitRequests('restore', 10), ({ body }) =>
    restorePurchase(services, parseBody(credentialsSchema, body)),
  );

  server.post('/entitlement', limitRequests('entitlement', 300), ({ body }) =>
    getEntitlement(services, parseBody(entitlementRequestSchema, body).purchaseKey),
  );

  server.get('/return', (request, reply) =>
    reply.type('text/html; charset=utf-8').send(renderReturnPage(request.languages())),
  );

  // The signature covers the exact bytes of the body, so this scope replaces the JSON parser.
  server.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
    scope.post<{ Body: Buffer }>('/webhook', { bodyLimit: WEBHOOK_BODY_LIMIT_BYTES }, async ({ body, headers }) => {
      const checkoutId = await services.paymentProvider.verifyWebhook(body, headers);
      if (checkoutId !== null) await refreshCheckout(services, checkoutId);
      return { received: true };
    });
  });
}
