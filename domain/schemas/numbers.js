import * as z from 'zod';

// A number also arrives as text, from a form or a file. "1,200" could be 1.2 or 1200, so where a
// whole number is wanted it is refused.
const WHOLE = /^\d+([.,]00?)?$/;
const DECIMAL = /^[-+]?(\d+[.,]?\d*|[.,]\d+)(e[-+]?\d+)?\s?%?$/i;

const typed = (pattern, schema) =>
  z.preprocess((value) => {
    if (typeof value !== 'string') return value;
    const text = value.trim().replace('−', '-');
    if (!pattern.test(text)) return text || null;
    return Number.parseFloat(text.replace(',', '.')) / (text.endsWith('%') ? 100 : 1);
  }, schema);

const between = (kind, least, most, error) => kind(error).min(least, error).max(most, error);

const number = (least, most, error = `Enter a number from ${least} to ${most}.`) =>
  between(z.number, least, most, error);

export const wholeNumber = (least, most) =>
  typed(WHOLE, between(z.int, least, most, `Enter a whole number from ${least} to ${most}.`));

export const decimal = (least, most, error) => typed(DECIMAL, number(least, most, error));

/** A blank gives null. */
export const decimalOrBlank = (least, most) => typed(DECIMAL, number(least, most).nullable());
