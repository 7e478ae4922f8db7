export const PRODUCT_TYPES = ['raw', 'semi_finished', 'finished'] as const;
export type ProductType = (typeof PRODUCT_TYPES)[number];

/** A `check` is OK or Not OK, stored as 1 or 0 with a min of 1. */
export const PARAM_KINDS = ['number', 'check'] as const;
export type ParamKind = (typeof PARAM_KINDS)[number];
