import Big from 'big.js';

import { formatNumber } from './decimal';

export const RUPEE_PLACES = 2;

export function rupeesToPaise(rupees: number): number {
  return Big(rupees).times(100).toNumber();
}

export function paiseToRupees(paise: number): number {
  return Big(paise).div(100).toNumber();
}

export function formatRupees(paise: number): string {
  return `${paise < 0 ? '-' : ''}₹${formatNumber(paiseToRupees(Math.abs(paise)), RUPEE_PLACES)}`;
}
