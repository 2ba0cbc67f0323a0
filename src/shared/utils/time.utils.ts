import { joined, type Job } from '@fluebook/contract';
import { format, isSameDay, isSameYear } from 'date-fns';

type Time = Date | string;

export const clockTime = (time: Time) => format(time, 'HH:mm');

/** 9 March, 15:12 */
export const dayAndTime = (time: Time) => format(time, 'd MMMM, HH:mm');

const shortDay = (time: Time, today: Date) =>
  format(time, isSameYear(time, today) ? 'EEE d MMM' : 'EEE d MMM yyyy');

/** A job's time window, with its date unless that is today. */
export function windowText(
  {
    windowStart: start,
    windowEnd: end,
  }: Pick<Job, 'windowStart' | 'windowEnd'>,
  today: Date,
  todayName = '',
) {
  if (!isSameDay(start, end)) {
    return [start, end]
      .map(time => `${shortDay(time, today)}, ${clockTime(time)}`)
      .join(' – ');
  }
  const hours = `${clockTime(start)}–${clockTime(end)}`;
  return joined(
    [isSameDay(start, today) ? todayName : shortDay(start, today), hours],
    ', ',
  );
}
