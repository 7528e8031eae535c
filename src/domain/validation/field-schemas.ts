import { type Out, type Traversal, type Type, type } from 'arktype';

import { isIsoDate, isPartialDate } from '../dates/partial-date';
import { rejectValue } from './parse-input';

export const MAX_NOTES_LENGTH = 20_000;

type TextSchema<Output> = Type<(text: string | null) => Out<Output>>;

const trimmedText = type('string | null').pipe((text) => {
  const trimmed = text?.trim() ?? '';
  return trimmed === '' ? null : trimmed;
});

function checkLength(text: string, maxLength: number, context: Traversal): boolean {
  return text.length <= maxLength || rejectValue(context, { code: 'tooLong', maxLength });
}

/** Trims the text and rejects it if it is blank. */
export function createRequiredTextSchema(maxLength: number): TextSchema<string> {
  return trimmedText.narrow((text, context): text is string =>
    text === null ? rejectValue(context, { code: 'required' }) : checkLength(text, maxLength, context),
  );
}

/** Trims the text and turns blank text into null. */
export function createOptionalTextSchema(maxLength: number): TextSchema<string | null> {
  return trimmedText.narrow((text, context) => text === null || checkLength(text, maxLength, context));
}

/** Accepts an integer from `minimum` to `maximum`, inclusive. NaN, from unreadable text, is out of range. */
export function createIntegerSchema(minimum: number, maximum: number): Type<number> {
  return type('unknown').narrow(
    (value, context): value is number =>
      (typeof value === 'number' && Number.isInteger(value) && value >= minimum && value <= maximum) ||
      rejectValue(context, { code: 'outOfRange', minimum, maximum }),
  );
}

export const optionalPartialDateSchema = trimmedText.narrow(
  (text, context) => text === null || isPartialDate(text) || rejectValue(context, { code: 'invalidDate' }),
);

function checkIsoDate(text: string, context: Traversal): boolean {
  return isIsoDate(text) || rejectValue(context, { code: isPartialDate(text) ? 'incompleteDate' : 'invalidDate' });
}

export const optionalIsoDateSchema = trimmedText.narrow(
  (text, context) => text === null || checkIsoDate(text, context),
);

export const requiredIsoDateSchema = trimmedText.narrow((text, context): text is string =>
  text === null ? rejectValue(context, { code: 'required' }) : checkIsoDate(text, context),
);

/** The id of a record that the keeper must choose. */
export const requiredIdSchema = createRequiredTextSchema(Infinity);
