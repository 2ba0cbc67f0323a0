import { format, formatDuration, parseISO } from 'date-fns';
import type { Customer } from './jobs';

/** Joins the parts that have something in them. */
export const joined = (
  parts: (string | null | undefined)[],
  separator: string,
) =>
  parts
    .map(part => part?.trim())
    .filter(Boolean)
    .join(separator);

/** As the Royal Mail writes it, however the office typed it. */
export const postcodeText = (postcode: string) =>
  postcode
    .trim()
    .toUpperCase()
    .replace(/^([A-Z]{1,2}\d[A-Z\d]?)\s*(\d[A-Z]{2})$/, '$1 $2');

export type Address = Pick<
  Customer,
  'addressLine1' | 'addressLine2' | 'town' | 'postcode'
>;

export const addressText = ({
  addressLine1,
  addressLine2,
  town,
  postcode,
}: Address) =>
  joined([addressLine1, addressLine2, town, postcodeText(postcode)], ', ');

const wordsOf = (name: string) => name.trim().split(/\s+/);
export const firstNameOf = (fullName: string) => wordsOf(fullName).at(0) ?? '';
export const surnameOf = (fullName: string) => wordsOf(fullName).at(-1) ?? '';

/** `2027-03-09` as 9 March 2027, in any time zone. */
export const dayText = (day: string) => format(parseISO(day), 'd MMMM yyyy');

/** 1 hour 5 minutes. Nobody arrives in less than a minute. */
export const durationText = (minutes: number) =>
  formatDuration({
    hours: Math.floor(minutes / 60),
    minutes: Math.max(1, minutes) % 60,
  });

export function milesText(metres: number): string {
  const miles = metres / 1609.344;
  return miles < 0.1 ? 'Less than 0.1 miles' : `${miles.toFixed(1)} miles`;
}
