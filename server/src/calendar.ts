const inLondon = (locale: string, options: Intl.DateTimeFormatOptions) => {
  const formatter = new Intl.DateTimeFormat(locale, {
    timeZone: 'Europe/London',
    ...options,
  });
  return (time: Date | string | number) => formatter.format(new Date(time));
};

/** The day in the UK as `YYYY-MM-DD`, which is how Swedish writes one. */
export const legalDay = inLondon('sv-SE', { dateStyle: 'short' });

export const ukClockTime = inLondon('en-GB', { timeStyle: 'short' });
