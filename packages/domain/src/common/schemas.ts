import { z } from 'zod';

import { hasAtMostPlaces, NUMBER_LIMIT, QUANTITY_PLACES, READING_PLACES } from './decimal';
import { isValidGstin } from './gstin';
import { because, report } from './issues';
import { indexOfRepeat } from './names';

export const PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

// PostgreSQL stores neither NUL nor half of a surrogate pair. With the u flag, a whole pair does not match.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

export const id = z.guid().toLowerCase();
export const version = z.int().min(1).max(NUMBER_LIMIT);
export const idParams = z.object({ id });

/** Trimmed text that may be empty. */
export function freeText(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(max)
    .refine((value) => !UNSTORABLE.test(value), because('bad_characters'));
}

export function text(max: number): z.ZodString {
  return freeText(max).min(1);
}

/** Blank and null both clear the field; leaving it out leaves it as it is. */
export function clearable<Value>(
  schema: z.ZodType<Value, string>,
): z.ZodOptional<z.ZodType<Value | null, string | null>> {
  return z
    .string()
    .nullable()
    .transform((typed) => (typed?.trim() ? typed : null))
    .pipe(schema.nullable())
    .optional();
}

export function optionalText(max: number): ReturnType<typeof clearable<string>> {
  return clearable(text(max));
}

function decimal(places: number): z.ZodNumber {
  return z
    .number()
    .refine((value) => Math.abs(value) < NUMBER_LIMIT, because('number_too_large'))
    .refine((value) => hasAtMostPlaces(value, places), because('too_many_places', { places }));
}

export const signedQuantity = decimal(QUANTITY_PLACES);
export const quantityOrZero = signedQuantity.min(0);
export const quantity = signedQuantity.refine((value) => value > 0, because('above_zero'));
export const paise = z.int().max(NUMBER_LIMIT * 100).refine((value) => value > 0, because('above_zero'));
export const reading = decimal(READING_PLACES);

const inThisCentury = (value: string): boolean => value.startsWith('20');
export const day = z.iso.date().refine(inThisCentury, because('bad_date'));
export const instant = z.iso
  .datetime({ offset: true })
  .refine(inThisCentury, because('bad_date'))
  .transform((value) => new Date(value).toISOString());

export const gstin = z.string().trim().toUpperCase().refine(isValidGstin, because('bad_gstin'));

/** For `superRefine` on a list whose items must differ in `field`. */
export function noRepeatsOf<Field extends string>(field: Field) {
  return (items: Record<Field, string>[], context: z.RefinementCtx): void => {
    const index = indexOfRepeat(items.map((item) => item[field]));
    if (index >= 0) report(context, { code: 'repeated' }, [index, field]);
  };
}

/** A yes-or-no filter in a query string. */
export const flag = z.stringbool();

export const listQuery = z.object({
  cursor: z.string().max(4000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(PAGE_SIZE),
  q: freeText(200).optional(),
});
export type ListQuery = z.output<typeof listQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** What every editable record of a company answers with. */
export const storedRecord = z.object({ id: z.guid(), companyId: z.guid(), version: z.int() });
