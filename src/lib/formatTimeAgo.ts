import { differenceInDays } from 'date-fns/differenceInDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { t } from 'i18next';

/** Formats an ISO timestamp as, for example, "2 min ago". A time in the future reads "Just now". */
export function formatTimeAgo(timestamp: string, now: number = Date.now()): string {
  const dayCount = differenceInDays(now, timestamp);
  if (dayCount > 0) return t('write.timeAgo.days', { count: dayCount });
  const hourCount = differenceInHours(now, timestamp);
  if (hourCount > 0) return t('write.timeAgo.hours', { count: hourCount });
  const minuteCount = differenceInMinutes(now, timestamp);
  if (minuteCount > 0) return t('write.timeAgo.minutes', { count: minuteCount });
  return t('write.timeAgo.now');
}
