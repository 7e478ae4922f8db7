import { type ProblemCode, problemText } from '@factory-ops/domain/common/problems';

/**
 * Something that the server depends on has failed. The user is told which; the cause goes to the log alone.
 * Unlike a refusal, it does not say that nothing was written.
 */
export class Outage extends Error {
  constructor(
    readonly problem: ProblemCode,
    cause?: unknown,
  ) {
    super(problemText({ code: problem }), { cause });
  }
}
