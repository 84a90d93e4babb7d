import { METRES_PER_DEGREE, metresBetween } from './distance.js';

/** Up to this many pins seldom hide each other, and all keep their badges. */
export const FEW_PINS = 30;

/** On a crowded map, a pin within `spacingMetres` of an earlier badge shrinks to a dot. */
export function badgesAndDots(pins, spacingMetres) {
  if (pins.length <= FEW_PINS) return { badges: pins, dots: [] };
  const [badges, dots] = [[], []];
  const latitudes = spacingMetres / METRES_PER_DEGREE;
  // Latitudes are compared first, because that is far quicker and rules out most pairs.
  const overlap = (a, b) =>
    Math.abs(a.lat - b.lat) < latitudes && metresBetween(a, b) < spacingMetres;
  for (const pin of pins) (badges.some((badge) => overlap(badge, pin)) ? dots : badges).push(pin);
  return { badges, dots };
}
