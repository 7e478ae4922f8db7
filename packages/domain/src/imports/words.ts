import Big from 'big.js';

import { vocabulary } from './columns';
import { QUANTITY_PLACES } from '../common/decimal';
import { nameKey } from '../common/names';
import { parseTypedNumber, type TypedNumber } from '../common/typed-number';
import type { PartnerType } from '../partners/rules';
import type { ProductType } from '../products/rules';

// prettier-ignore
export const productTypeOf = vocabulary<ProductType>({
  raw: ['raw material', 'raw materials', 'RM', 'packing material', 'कच्चा माल'],
  semi_finished: ['semi', 'semi-finished goods', 'semi-finished product', 'SFG', 'SF', 'WIP', 'work in progress', 'अर्ध-तैयार', 'अर्ध-तैयार माल'],
  finished: ['finished goods', 'finished good', 'finished product', 'finished products', 'FG', 'तैयार', 'तैयार माल'],
});

// prettier-ignore
export const partnerTypeOf = vocabulary<PartnerType>({
  supplier: ['suppliers', 'vendor', 'vendors', 'creditor', 'sundry creditor', 'sundry creditors', 'सप्लायर'],
  customer: ['customers', 'client', 'buyer', 'debtor', 'sundry debtor', 'sundry debtors', 'ग्राहक'],
  both: ['supplier and customer', 'customer and supplier', 'supplier & customer', 'customer & supplier', 'दोनों'],
});

const knownUnit = vocabulary({
  kg: ['kgs', 'kilo', 'kilos', 'kilogram', 'kilograms', 'किलो', 'किग्रा'],
  g: ['gm', 'gms', 'gram', 'grams', 'ग्राम'],
  tonne: ['tonnes', 'ton', 'tons', 'टन'],
  L: ['lt', 'ltr', 'ltrs', 'litre', 'litres', 'liter', 'liters', 'लीटर'],
  ml: ['mlt', 'millilitre', 'millilitres'],
  m: ['mtr', 'mtrs', 'metre', 'metres', 'meter', 'meters', 'मीटर'],
  nos: ['no', 'number', 'numbers', 'नग'],
  pcs: ['pc', 'piece', 'pieces', 'पीस'],
  bag: ['bags'],
  box: ['boxes'],
  drum: ['drums'],
  roll: ['rolls'],
  set: ['sets'],
});

/** "Kgs" and "KG" are both "kg". A unit that is not known stays as typed. */
export function unitOf(typed: string): string {
  return knownUnit(typed) ?? typed;
}

export function isSameUnit(first: string, second: string): boolean {
  return nameKey(unitOf(first)) === nameKey(unitOf(second));
}

const NUMBER_THEN_UNIT = /^([+−-]?[\d०-९.,]+) ?(\p{L}.*)$/u;
const SCIENTIFIC = /^-?\d+(\.\d+)?e[+-]?\d{1,2}$/i;

/** Reads "1,200.50 Kgs" as a number and the unit after it. */
export function readQuantity(cell: string): TypedNumber & { unit?: string } {
  if (SCIENTIFIC.test(cell)) return parseTypedNumber(Big(cell).toFixed(), QUANTITY_PLACES);
  const [, number = cell, unit] = NUMBER_THEN_UNIT.exec(cell) ?? [];
  return { ...parseTypedNumber(number, QUANTITY_PLACES), unit: unit && unitOf(unit) };
}
