import * as signIn from './001-sign-in.js';
import * as lending from './002-lending.js';
import * as doorstep from './003-doorstep.js';
import * as pins from './004-pins.js';

/** A released migration is never edited, and imports no rule that could change under it. */
export const MIGRATIONS = {
  '001-sign-in': signIn,
  '002-lending': lending,
  '003-doorstep': doorstep,
  '004-pins': pins,
};
