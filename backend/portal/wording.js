import { DAY, HOUR, MINUTE, SECOND } from '../../rules/time.js';

const relative = new Intl.RelativeTimeFormat('en', { numeric: 'auto' });
const UNITS = { day: 2 * DAY, hour: HOUR, minute: MINUTE, second: 0 };
const LENGTHS = { day: DAY, hour: HOUR, minute: MINUTE, second: SECOND };

/** Relative, because the server does not know the parent's time zone. Waits are rounded up. */
export function fromNow(milliseconds) {
  const unit = Object.keys(UNITS).find((name) => Math.abs(milliseconds) >= UNITS[name]);
  if (unit === 'second' && milliseconds <= 0) return 'just now';
  return relative.format(Math.ceil(milliseconds / LENGTHS[unit]), unit);
}

export function explain({ message, details: { retryAfterSeconds, triesLeft } }) {
  if (retryAfterSeconds) return `${message} Try again ${fromNow(retryAfterSeconds * SECOND)}.`;
  if (triesLeft === undefined) return message;
  if (triesLeft === 0) return `${message} That was the last try, so ask for a new code.`;
  return `${message} You have ${triesLeft} ${triesLeft === 1 ? 'try' : 'tries'} left.`;
}
