import fc from 'fast-check';

/** Seeded, so that a failure can be run again. The last argument is the check. */
export const always = (...args) => fc.assert(fc.property(...args), { seed: 2027, numRuns: 500 });

export const between = (min, max) =>
  fc.oneof(
    fc.double({ min, max, noNaN: true }),
    // Doubles cluster around zero, so half of the values are spread evenly.
    fc.nat(1e9).map((n) => min + ((max - min) * n) / 1e9),
  );

export const anyPoint = fc.record({ lat: between(-85, 85), lng: between(-180, 180) });

export const symbolsFrom = (alphabet, length) =>
  fc.string({ unit: fc.constantFrom(...alphabet), minLength: length, maxLength: length });
