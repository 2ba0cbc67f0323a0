import { differenceInCalendarDays, parseISO } from 'date-fns';

const WARNING_DAYS = 30;

/** A registration is still good on the day that it expires. Both days are `YYYY-MM-DD`. */
export function registrationStanding(expiry: string, today: string) {
  const daysLeft = differenceInCalendarDays(parseISO(expiry), parseISO(today));
  if (daysLeft < 0) {
    return 'expired';
  }
  return daysLeft <= WARNING_DAYS ? 'expiring' : 'current';
}
