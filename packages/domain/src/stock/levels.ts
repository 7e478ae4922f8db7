import { add, subtract } from '../common/decimal';

export const ALERT_STATES = ['low', 'normal', 'over'] as const;
export type AlertState = (typeof ALERT_STATES)[number];

export const MOVEMENT_TYPES = ['in', 'out', 'adjust'] as const;
export type MovementType = (typeof MOVEMENT_TYPES)[number];

export interface Limited {
  onHand: number;
  min: number;
  max: number | null;
}

export function alertStateOf({ onHand, min, max }: Limited): AlertState {
  if (onHand < min) return 'low';
  return max !== null && onHand > max ? 'over' : 'normal';
}

export interface LevelKey {
  productId: string;
  siteId: string;
}

export function levelId({ productId, siteId }: LevelKey): string {
  return `${productId}_${siteId}`;
}

export function levelKeyOf(id: string): LevelKey {
  const [productId = '', siteId = ''] = id.split('_');
  return { productId, siteId };
}

/** The limit that a change takes the level past, if it was not past it already. */
export function limitCrossed(level: Limited, change: number): Exclude<AlertState, 'normal'> | undefined {
  const after = alertStateOf({ ...level, onHand: add(level.onHand, change) });
  return after === 'normal' || after === alertStateOf(level) ? undefined : after;
}

/** What to buy so that open orders are covered and the level then still stands at its min. */
export function quantityToBuy(stock: {
  needed: number;
  available: number;
  min: number;
  belowMin: number;
}): number {
  return Math.max(subtract(add(stock.needed, stock.min), stock.available), stock.belowMin);
}
