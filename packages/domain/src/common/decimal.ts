import Big from 'big.js';

// Quantities travel as JSON numbers. Below 10^9 with at most 6 places they have at most 15 digits, which a
// double holds without loss, so only the arithmetic needs decimals.
export const QUANTITY_PLACES = 4;
export const READING_PLACES = 6;
export const NUMBER_LIMIT = 1e9;

export function add(first: number, second: number): number {
  return Big(first).plus(second).toNumber();
}

export function subtract(from: number, amount: number): number {
  return Big(from).minus(amount).toNumber();
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total.plus(value), Big(0)).toNumber();
}

export function hasAtMostPlaces(value: number, places: number): boolean {
  return Big(value).round(places).eq(value);
}

/** Indian digit grouping: 1,25,000.5. Without `places`, it shows the decimals that the value has. */
export function formatNumber(value: number, places?: number): string {
  const [whole = '0', fraction] = Big(value).abs().toFixed(places).split('.');
  const grouped = whole.replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
  return `${value < 0 ? '-' : ''}${grouped}${fraction === undefined ? '' : `.${fraction}`}`;
}

export function formatQuantity(value: number, unit: string): string {
  return `${formatNumber(value)} ${unit}`;
}
