import type { Permission } from '@factory-ops/domain/company/permissions';
import type { ComponentType } from 'react';

/** Each area's `routes.ts` adds its screens here, with their parameters. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface ScreenParams {}

export type ScreenName = keyof ScreenParams;

export interface ScreenEntry {
  /** Its URL under /app/. Parameters that the path lacks go in the query. */
  path: string;
  /** A role without it has no such screen, by link either. */
  needs: Permission;
  load: () => Promise<{ default: ComponentType }>;
}

export type ScreenTable = { [Name in ScreenName]?: ScreenEntry };
