import { button, field, text, toggle } from './steps.js';

/** A window wide enough for the dev panel. */
export const BESIDE_PANEL = { viewport: { width: 1280, height: 900 } };

export const flip = (page, name) => toggle(page, name).click();

/** Makes the server give `answer` to the next `call`, such as "POST /bookings". */
export async function answerNext(page, call, answer) {
  await field(page, 'Call').fill(call);
  await button(page, answer).click();
  await text(page, `Set for one ${call}: ${answer}`).waitFor();
}
