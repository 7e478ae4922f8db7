export type Series = 'WO' | 'DN';

/** `WO/26-27/0001`, for the April-to-March year that starts in `year`. */
export function documentNumber(series: Series, year: number, serial: number): string {
  const short = (value: number): string => String(value).slice(-2);
  return `${series}/${short(year)}-${short(year + 1)}/${String(serial).padStart(4, '0')}`;
}

/** Where an order number, given as its `nameKey`, stands among the suggested ones. */
export function placeInSeries(numberKey: string): { year: number | null; serial: number | null } {
  const match = /^wo\/(\d\d)-\d\d\/(\d{1,9})$/.exec(numberKey);
  return match ? { year: 2000 + Number(match[1]), serial: Number(match[2]) } : { year: null, serial: null };
}
