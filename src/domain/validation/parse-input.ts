import { type ArkErrors, type Traversal, type } from 'arktype';

import { assertNoIssues, type Failure } from '../failures/failure';

declare module 'arktype' {
  interface ArkEnv {
    meta(): { failure?: Failure };
  }
}

/** Rejects the value under validation with `failure`, which `parseInput` reports for its field. */
export function rejectValue(context: Traversal, failure: Failure): false {
  return context.reject({ expected: failure.code, meta: { failure } });
}

/** Returns the output of `schema` for `input`, or throws a `ValidationError` with an issue for each rejected field. */
export function parseInput<Output>(schema: (input: unknown) => Output | ArkErrors, input: unknown): Output {
  const result = schema(input);
  if (result instanceof type.errors) {
    assertNoIssues(
      result.issues.map(({ path, meta }) => ({
        field: path.join('.'),
        failure: meta?.failure ?? { code: 'invalidValue' },
      })),
    );
  }
  return result as Output;
}
