import en from './en';

/** Looks up a sentence and fills its {placeholders}. A pair is [singular, plural], chosen by `count`. */
export function say(key, values = {}) {
  const entry = en[key];
  if (entry === undefined) throw new Error(`No words for "${key}"`);
  const sentence = Array.isArray(entry) ? entry[values.count === 1 ? 0 : 1] : entry;
  return sentence.replace(/\{(\w+)\}/g, (_, name) => values[name]);
}
