import { hash } from 'node:crypto';
import ipaddr from 'ipaddr.js';
import { ApiError } from '../http/problem.js';
import { DAY_SEC, HOUR_SEC, type RateLimiter, type RateLimitWindow } from '../http/rateLimiter.js';

/** Anyone can use these up. */
const SHARED_LIMITS: RateLimitWindow[] = [
  { name: 'emailRecipientHourly', maxCount: 5, durationSec: HOUR_SEC },
  { name: 'emailRecipientDaily', maxCount: 10, durationSec: DAY_SEC },
];

/** The reserve serves requests past the shared limits. One network can take only its own share. */
const RESERVE_LIMIT: RateLimitWindow = { name: 'emailReserve', maxCount: 20, durationSec: DAY_SEC };
const RESERVE_SHARE_LIMIT: RateLimitWindow = {
  name: 'emailReserveShare',
  maxCount: 2,
  durationSec: DAY_SEC,
};

/** Wide enough to cover all that a provider gives one customer. */
const NETWORK_PREFIX_BYTE_COUNTS = { ipv4: 3, ipv6: 6 };
const SUBADDRESS_TAG = /\+[^@]*/;

type Counter = [window: RateLimitWindow, key: string];

function getNetworkPrefix(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return 'unknown';
  const address = ipaddr.process(ipAddress);
  return address.toByteArray().slice(0, NETWORK_PREFIX_BYTE_COUNTS[address.kind()]).join('.');
}

/** Stops at the first refusal, so that it consumes none of the later counters. */
async function consumeCounters(rateLimiter: RateLimiter, counters: Counter[]): Promise<Counter[]> {
  for (const counter of counters) await rateLimiter.consumeKey(...counter);
  return counters;
}

/**
 * Bounds both the mail that one mailbox receives and the guesses at its account, without letting
 * one network lock the owner out. Returns a function that refunds the request.
 */
export async function consumeRecipientLimits(
  rateLimiter: RateLimiter,
  email: string,
  ipAddress: string,
): Promise<() => Promise<void>> {
  const mailboxKey = hash('sha256', email.replace(SUBADDRESS_TAG, ''), 'base64url');
  const sharedCounters = SHARED_LIMITS.map((limit): Counter => [limit, mailboxKey]);
  const reserveCounters: Counter[] = [
    [RESERVE_SHARE_LIMIT, `${mailboxKey}:${getNetworkPrefix(ipAddress)}`],
    [RESERVE_LIMIT, mailboxKey],
  ];

  const consumedCounters = await consumeCounters(rateLimiter, sharedCounters).catch(
    (error: unknown) => {
      if (!(error instanceof ApiError)) throw error;
      return consumeCounters(rateLimiter, reserveCounters);
    },
  );
  return async () => {
    for (const counter of consumedCounters) await rateLimiter.refundKey(...counter);
  };
}
