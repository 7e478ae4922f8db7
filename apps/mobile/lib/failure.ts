import { isProblemCode, type ProblemCode, problemText } from '@factory-ops/domain/common/problems';
import { type ErrorBody, Refusal } from '@factory-ops/domain/common/refusal';

/** What a request rejects with. `status` is 0 where no reply of our own server arrived. */
export interface Failure extends ErrorBody {
  status: number;
}

export function localFailure(code: ProblemCode): Failure {
  return { status: 0, code, message: problemText({ code }) };
}

export function toFailure(error: unknown): Failure {
  if (error instanceof Refusal) return { status: 422, ...error.body };
  const { code, status } = (error ?? {}) as Partial<Failure>;
  if (typeof code === 'string' && (typeof status === 'number' || isProblemCode(code)))
    return { status: 0, ...(error as ErrorBody) };
  console.error(error);
  return localFailure('app_error');
}

/** The write may or may not have been applied, so only the very same request may be sent again. */
export function outcomeIsUnknown({ code, status }: Failure): boolean {
  return code === 'unreachable' || status === 408 || status >= 500;
}
