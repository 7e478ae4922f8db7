export const ALERT_STATES = ['low', 'normal', 'over'] as const;
export type AlertState = (typeof ALERT_STATES)[number];

export const MOVEMENT_TYPES = ['in', 'out', 'adjust'] as const;
export type MovementType = (typeof MOVEMENT_TYPES)[number];

export function alertStateOf({
  onHand,
  min,
  max,
}: {
  onHand: number;
  min: number;
  max: number | null;
}): AlertState {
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
