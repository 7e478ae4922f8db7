import type { AlertState, LevelKey } from '@factory-ops/domain/stock/levels';
import type { Limits, Movement, NewMovement, StockLevel } from '@factory-ops/domain/stock/schemas';

import type { ListReading, Reading } from '@/lib/readings';

import { useList, useRecord } from './reads';
import { post, put } from './writes';

const STOCK = '/stock';
const MOVEMENTS = '/stock/movements';

export type StockFilters = { q?: string; alertState?: AlertState; productId?: string };

export const useLevels = (filters: StockFilters): ListReading<StockLevel> =>
  useList(STOCK, filters, { poll: true });

export const useLevel = (id: string | undefined): Reading<StockLevel> =>
  useRecord(id && `${STOCK}/${id}`, undefined, { poll: true });

export const useLedger = ({ productId, siteId }: LevelKey): ListReading<Movement> =>
  useList(MOVEMENTS, { productId, siteId }, { poll: true });

export const setLimits = (id: string, limits: Limits, writeId: string): Promise<StockLevel> =>
  put(`${STOCK}/${id}`, limits, writeId);

export const postMovement = (movement: NewMovement): Promise<Movement> => post(MOVEMENTS, movement);
