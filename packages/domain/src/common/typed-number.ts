import Big from 'big.js';

import { NUMBER_LIMIT } from './decimal';
import type { Problem } from './problems';

export type TypedNumber = { value: number; problem?: undefined } | { value?: undefined; problem: Problem };

const DEVANAGARI_ZERO = 0x966;
const DIGITS_AND_COMMAS = /^[+-]?(?=.*\d)[\d,]*(\.\d*)?$/;
const INDIAN_OR_WESTERN_GROUPS = /^[+-]?([1-9]\d?(,\d\d)*|[1-9]\d{0,2}(,\d{3})*),\d{3}(\.\d*)?$/;

export function toAsciiDigits(typed: string): string {
  return typed.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

/** Reads a number as people type it. A comma that is not a digit group may be a decimal comma, so it is refused. */
export function parseTypedNumber(typed: string, places: number): TypedNumber {
  const text = toAsciiDigits(typed.trim()).replace('−', '-');
  if (text === '') return { problem: { code: 'required' } };
  if (!DIGITS_AND_COMMAS.test(text)) return { problem: { code: 'not_a_number' } };
  if (text.includes(',') && !INDIAN_OR_WESTERN_GROUPS.test(text)) {
    return { problem: { code: 'ambiguous_number', params: { typed: typed.trim() } } };
  }
  const number = Big(text.replace(/[+,]/g, ''));
  if (number.abs().gte(NUMBER_LIMIT)) return { problem: { code: 'number_too_large' } };
  if (!number.round(places).eq(number)) {
    return {
      problem: places === 0 ? { code: 'not_whole' } : { code: 'too_many_places', params: { places } },
    };
  }
  return { value: number.eq(0) ? 0 : number.toNumber() };
}
