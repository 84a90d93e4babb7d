import { HOUR, MINUTE } from './time.js';

export const PIN_DIGITS = 4;
export const PIN_OPEN_FOR = 3 * MINUTE;

const FREE_TRIES = 5;

/** Short at first, so that a toddler's taps do not keep a parent waiting on the doorstep. */
export const waitAfterWrongPins = (failures) =>
  failures < FREE_TRIES ? 0 : Math.min(HOUR, MINUTE * 2 ** (failures - FREE_TRIES));
