import {
  durationText,
  joined,
  metresBetween,
  milesText,
} from '@fluebook/contract';
import { z } from 'zod';
import { ukClockTime } from '../../calendar';
import type { Sighting } from './sighting';

const STALE_MS = 2 * 60_000;

/** Each is the text of the element with that id on the customer's page. */
export const pageWordsSchema = z.object({
  headline: z.string(),
  estimate: z.string(),
  detail: z.string(),
  warning: z.string(),
});
type PageWords = z.infer<typeof pageWordsSchema>;

const endings = {
  arrived: {
    headline: 'The engineer has arrived',
    detail: 'They will be at your door in a moment.',
  },
  ended: {
    headline: 'Tracking has ended.',
    detail: 'Call us if you need to know when to expect the engineer.',
  },
  expired: {
    headline: 'This link is no longer active.',
    detail: 'Call us if you have a question about your visit.',
  },
};

/** Minutes from an old estimate would mislead, so it becomes a time of day until that passes. */
function estimateText({ etaMinutes, etaAt }: Sighting, now: number): string {
  if (etaMinutes === undefined || !etaAt) {
    return '';
  }
  if (now - Date.parse(etaAt) <= STALE_MS) {
    return `Arriving in about ${durationText(etaMinutes)}`;
  }
  const due = Date.parse(etaAt) + etaMinutes * 60_000;
  return due > now ? `Expected at about ${ukClockTime(due)}` : '';
}

export function pageWords(sighting: Sighting, now: number): PageWords {
  const { state, firstName, lat, lng, lastAt, destination, approximate } =
    sighting;
  const blank = { estimate: '', warning: '' };
  if (state !== 'live') {
    return { ...blank, ...endings[state] };
  }
  const headline = `${firstName} is on the way`;
  if (lat === undefined || lng === undefined || !lastAt || !destination) {
    return {
      ...blank,
      headline,
      detail: 'Their position will appear here in a moment.',
    };
  }
  const estimate = estimateText(sighting, now);
  const distance = `${milesText(
    metresBetween({ lat, lng }, destination),
  )} away.`;
  return {
    headline,
    estimate,
    detail: joined(
      [distance, estimate && approximate ? 'The time is approximate.' : ''],
      ' ',
    ),
    warning:
      now - Date.parse(lastAt) > STALE_MS
        ? `Position last updated at ${ukClockTime(lastAt)}.`
        : '',
  };
}
