import { type Failure, FailureError } from '../domain/failures/failure';
import type { Localizer } from './localizer';

export function describeFailure({ t, dateHint }: Localizer, failure: Failure): string {
  return t(`failures.${failure.code}`, { ...failure, dateHint });
}

/** Returns the translated message of an expected failure, or a general message followed by the error's own text. */
export function describeError(localizer: Localizer, error: Error): string {
  if (error instanceof FailureError) return describeFailure(localizer, error.failure);
  return `${localizer.t('common.error.message')}\n\n${error.message}`;
}
