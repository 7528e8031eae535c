import { createHmac } from 'node:crypto';

import type { FastifyRateLimitStore, FastifyRateLimitStoreCtor } from '@fastify/rate-limit';
import { lte, sql } from 'drizzle-orm';

import { type Database, requireRow } from './database';
import { rateLimits } from './schema';

interface WindowUsage {
  readonly current: number;
  readonly ttl: number;
}

async function countRequest(database: Database, clientHash: string, windowMs: number): Promise<WindowUsage> {
  const now = Date.now();
  await database.delete(rateLimits).where(lte(rateLimits.expiresAt, new Date(now)));
  const { requestCount, expiresAt } = requireRow(
    await database
      .insert(rateLimits)
      .values({ clientHash, requestCount: 1, expiresAt: new Date(now + windowMs) })
      .onConflictDoUpdate({ target: rateLimits.clientHash, set: { requestCount: sql`${rateLimits.requestCount} + 1` } })
      .returning(),
  );
  return { current: requestCount, ttl: expiresAt.getTime() - now };
}

/**
 * Returns a store for @fastify/rate-limit whose counters all instances share. Its keys contain IP addresses, so it
 * stores their HMAC with `secret`: a plain hash of an IPv4 address can be reversed by enumeration.
 */
export function createRateLimitStore(database: Database, secret: string): FastifyRateLimitStoreCtor {
  return class PostgresStore implements FastifyRateLimitStore {
    incr(key: string, callback: (error: Error | null, usage?: WindowUsage) => void, windowMs: number): void {
      const clientHash = createHmac('sha256', secret).update(key).digest('hex');
      countRequest(database, clientHash, windowMs).then((usage) => callback(null, usage), callback);
    }

    child(): this {
      return this;
    }
  };
}
