export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Rounded up, so that a caller who waits this long is never early. */
export const secondsUntil = (moment, now) => Math.max(0, Math.ceil((moment - now) / SECOND));
