import { type Problem, type ProblemCode, type ProblemParams, problemText } from './problems';

/** The body of every reply that is not a success. */
export interface ErrorBody extends Problem {
  message: string;
  /** The id of the write that was refused. */
  id?: string;
  /** English messages by field path, such as `lines.0.quantity`. */
  fields?: Record<string, string>;
  /** The same as `fields`, as codes that the app can translate. */
  fieldProblems?: Record<string, Problem>;
  /** Facts that help to put it right. Their shape goes with the code. */
  details?: unknown;
}

interface RefusalOptions {
  params?: ProblemParams;
  field?: string;
  fieldProblems?: Record<string, Problem>;
  details?: unknown;
}

/** A request that a rule turns down. */
export class Refusal extends Error {
  readonly body: ErrorBody;

  constructor(code: ProblemCode, { params, field, fieldProblems, details }: RefusalOptions = {}) {
    super(problemText({ code, params }));
    const byField = field === undefined ? fieldProblems : { [field]: { code, params } };
    const fields =
      byField &&
      Object.fromEntries(Object.entries(byField).map(([path, problem]) => [path, problemText(problem)]));
    this.body = { code, message: this.message, params, fields, fieldProblems: byField, details };
  }
}
