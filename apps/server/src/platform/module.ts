import type { ProblemCode } from '@factory-ops/domain/common/problems';
import type { Table } from 'drizzle-orm';

import type { Route } from './http/routes';

/** What a violated unique, check or foreign-key constraint means to the user, by its name. */
export type ConstraintProblems = Record<string, { code: ProblemCode; field?: string }>;

export interface Module {
  routes: Route[];
  /** SQL for the policies, grants, views and functions. Every table needs an entry. */
  access: string[];
  constraints?: ConstraintProblems;
  /** Tables whose records hold files. Whoever can read the record can read its files. */
  fileHolders?: Table[];
}
