import type { z } from 'zod';

import { isProblemCode, type Problem, type ProblemCode, type ProblemParams } from './problems';

/** Names the problem that a zod check reports: `.refine(test, because('bad_gstin'))`. */
export function because(
  code: ProblemCode,
  params?: ProblemParams,
): { error: string; params?: ProblemParams } {
  return { error: code, params };
}

/** Reports a problem from `superRefine` or `transform`. */
export function report(context: z.RefinementCtx, { code, params }: Problem, path: PropertyKey[] = []): void {
  context.addIssue({ code: 'custom', message: code, params, path });
}

function problemOf(issue: z.core.$ZodIssue): Problem {
  if (isProblemCode(issue.message)) {
    return { code: issue.message, params: issue.code === 'custom' ? issue.params : undefined };
  }
  if (issue.code === 'too_big') {
    const code = issue.origin === 'string' ? 'too_long' : issue.origin === 'array' ? 'too_many' : 'at_most';
    return { code, params: { max: Number(issue.maximum) } };
  }
  if (issue.code === 'too_small') {
    if (issue.origin === 'string') return { code: 'required' };
    return {
      code: issue.origin === 'array' ? 'too_few' : 'at_least',
      params: { min: Number(issue.minimum) },
    };
  }
  return {
    code: issue.input === undefined || issue.input === null || issue.input === '' ? 'required' : 'invalid',
  };
}

export type Checked<Value> =
  { value: Value; problems?: undefined } | { value?: undefined; problems: Record<string, Problem> };

/** Parses with a schema, giving the first problem of each field. Forms and routes share it. */
export function check<Schema extends z.ZodType>(schema: Schema, input: unknown): Checked<z.output<Schema>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { value: result.data };
  const problems: Record<string, Problem> = {};
  for (const issue of result.error.issues) problems[issue.path.join('.')] ??= problemOf(issue);
  return { problems };
}
