import { MEETING_DAYS_AHEAD } from '@books/rules/presets';

const FIRST_HOUR = 8;
const HALF_HOURS = 24;

/** The half hours from 08:00 to 19:30 that are still to come, by day, in the phone's time zone. */
export function meetingDays(now) {
  const today = new Date(now);
  const timesOn = (day) =>
    Array.from({ length: HALF_HOURS }, (_, step) =>
      new Date(
        today.getFullYear(),
        today.getMonth(),
        today.getDate() + day,
        FIRST_HOUR,
        step * 30,
      ).getTime(),
    ).filter((time) => time > now);
  return Array.from({ length: MEETING_DAYS_AHEAD + 1 }, (_, day) => timesOn(day)).filter(
    (times) => times.length,
  );
}
