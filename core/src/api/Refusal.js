import { wordingFor } from '../wording/index.js';

/** A call that the platform turns down as a whole, with the HTTP status that says so. */
export class Refusal extends Error {
  constructor(status, code, details) {
    super(wordingFor('en').problem({ ...details, code }));
    this.status = status;
    this.code = code;
    this.details = details;
  }

  static of(status, { code, ...details }) {
    return new Refusal(status, code, details);
  }

  toJSON() {
    return { code: this.code, message: this.message, details: this.details };
  }
}
