import { utc } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

/** Returns the first monthly anniversary of `anchorAt` after `now`, clamped to short months. */
export function getNextResetTime(anchorAt: Date, now: Date): Date {
  const monthCount = differenceInCalendarMonths(now, anchorAt, { in: utc });
  const anniversary = addMonths(anchorAt, monthCount, { in: utc });
  return new Date(
    anniversary > now ? anniversary : addMonths(anchorAt, monthCount + 1, { in: utc }),
  );
}
