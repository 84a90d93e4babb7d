import { REFUSALS } from '../rules/refusals.js';

/** An expected "no". It is the only kind of error whose words reach a client. */
export class Refusal extends Error {
  constructor(code, { sentence = REFUSALS[code].sentence, ...details } = {}) {
    super(sentence);
    this.code = code;
    this.status = REFUSALS[code].status;
    this.details = details;
  }

  toJSON() {
    return { error: this.message, code: this.code, ...this.details };
  }
}

/** Missing, hidden and foreign things all answer alike. */
export function found(thing) {
  if (!thing) throw new Refusal('notFound');
  return thing;
}
