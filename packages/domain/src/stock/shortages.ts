/** One thing that a refused entry asked for and could not have. */
export interface StockShortage {
  productId: string;
  productName: string;
  unit: string;
  siteId: string;
  /** Set when the entry named a batch; the figures are then that batch's. */
  batchNo: string | null;
  wanted: number;
  available: number;
  /** At this site, but on hold. */
  onHold: number;
  heldBatchNos: string[];
  /** The other sites that have some of it available. */
  elsewhere: { siteId: string; siteName: string; available: number }[];
}

/** The `details` of a `not_enough_stock` refusal. */
export interface ShortageDetails {
  shortages: StockShortage[];
}
