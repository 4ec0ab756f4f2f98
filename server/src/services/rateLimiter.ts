import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../db/database.js';
import { ApiError } from '../errors.js';
import { computeHash } from './hash.js';

const WINDOW_SECONDS = 60 * 60;

/** Allowed requests per hour. A client is an IP address, which several users may share. */
export const DEFAULT_RATE_LIMITS = {
  codesPerAddress: 10,
  codesPerClient: 100,
  verificationsPerClient: 300,
  invitationsPerUser: 100,
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;

export interface RateLimiter {
  /** Counts one request by `key`. Throws `rate_limited` past the limit. */
  countRequest(limitName: keyof RateLimits, key: string): Promise<void>;
  /** Takes back one counted request by `key`. */
  uncountRequest(limitName: keyof RateLimits, key: string): Promise<void>;
}

/** Counts in PostgreSQL, so that every process enforces the same totals. */
export function createRateLimiter(database: Database, limits: RateLimits): RateLimiter {
  const createCounter = (limitName: keyof RateLimits) =>
    new RateLimiterPostgres({
      storeClient: database.$client,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: limitName,
      points: limits[limitName],
      duration: WINDOW_SECONDS,
    });
  const counters = {
    codesPerAddress: createCounter('codesPerAddress'),
    codesPerClient: createCounter('codesPerClient'),
    verificationsPerClient: createCounter('verificationsPerClient'),
    invitationsPerUser: createCounter('invitationsPerUser'),
  };

  return {
    async countRequest(limitName, key) {
      try {
        // The hash fits the 255-character column, and keeps addresses out of the table.
        await counters[limitName].consume(computeHash(key));
      } catch (error) {
        throw error instanceof RateLimiterRes ? new ApiError('rate_limited') : error;
      }
    },
    async uncountRequest(limitName, key) {
      await counters[limitName].reward(computeHash(key));
    },
  };
}
