import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../db/database.js';
import { ApiError } from './problem.js';

export const MINUTE_SEC = 60;
export const HOUR_SEC = 60 * MINUTE_SEC;
export const DAY_SEC = 24 * HOUR_SEC;

const IPV6_PREFIX_PART_COUNT = 4;
const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;

export interface RateLimitWindow {
  name: string;
  maxCount: number;
  durationSec: number;
}

/** An `address` limit must leave room for a large group that shares one network. */
export interface RateLimit extends RateLimitWindow {
  scope: 'user' | 'address';
}

export interface RateLimiter {
  /** Throws `RATE_LIMITED` once `key` has exceeded the window's count on any instance. */
  consumeKey(window: RateLimitWindow, key: string): Promise<void>;
  /** Returns one count that an action consumed but could not use. */
  refundKey(window: RateLimitWindow, key: string): Promise<void>;
  consumeRequest(limit: RateLimit, request: Request, userId: string | undefined): Promise<void>;
}

/** An IPv6 client controls a whole /64, so the prefix is its key. */
function getAddressKey(address = ''): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  const parsedAddress = ipaddr.process(address);
  return parsedAddress instanceof ipaddr.IPv6
    ? parsedAddress.parts.slice(0, IPV6_PREFIX_PART_COUNT).join(':')
    : parsedAddress.toString();
}

export function createRateLimiter(database: Database, multiplier: number): RateLimiter {
  const limitersByName = new Map<string, RateLimiterPostgres>();

  function getLimiter({ name, maxCount, durationSec }: RateLimitWindow): RateLimiterPostgres {
    const limiter =
      limitersByName.get(name) ??
      new RateLimiterPostgres({
        storeClient: database.$client,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: Math.min(Math.ceil(maxCount * multiplier), MAX_POSTGRES_INTEGER),
        duration: durationSec,
      });
    limitersByName.set(name, limiter);
    return limiter;
  }

  async function consumeKey(window: RateLimitWindow, key: string): Promise<void> {
    try {
      await getLimiter(window).consume(key);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      throw new ApiError(
        'RATE_LIMITED',
        `Rate limit ${window.name} exceeded within ${window.durationSec} s`,
        { 'Retry-After': String(Math.max(1, Math.ceil(rejection.msBeforeNext / 1000))) },
      );
    }
  }

  return {
    consumeKey,
    async refundKey(window, key) {
      await getLimiter(window).reward(key);
    },
    consumeRequest: (limit, request, userId) =>
      consumeKey(limit, limit.scope === 'user' && userId ? userId : getAddressKey(request.ip)),
  };
}
