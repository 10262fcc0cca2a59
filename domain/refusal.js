/** A rule saying no. The message is fit to show, and `details` go out beside it. */
export class Refusal extends Error {
  constructor(code, message, { status = 422, ...details } = {}) {
    super(message);
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

export const notFound = (thing) =>
  new Refusal('not_found', `We couldn't find that ${thing}.`, { status: 404 });

export const forbidden = (message) => new Refusal('forbidden', message, { status: 403 });

/** A form shows this one under the field that it names. */
export const fieldRefusal = (code, field, message) =>
  new Refusal(code, message, { fields: { [field]: message } });

/** Rules return a refusal or nothing, so that a screen can show what the server would throw. */
export function enforce(refusal) {
  if (refusal) throw refusal;
}
