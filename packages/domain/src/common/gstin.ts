const GSTIN_SHAPE = /^\d{2}[0-9A-Z]{13}$/;
const BASE = 36;

export function gstinCheckCharacter(first14: string): string {
  const total = [...first14].reduce((running, character, index) => {
    const weighted = parseInt(character, BASE) * (index % 2 === 0 ? 1 : 2);
    return running + Math.floor(weighted / BASE) + (weighted % BASE);
  }, 0);
  return ((BASE - (total % BASE)) % BASE).toString(BASE).toUpperCase();
}

/** Any state code passes: lists of them go stale, and the check character already catches typing slips. */
export function isValidGstin(gstin: string): boolean {
  return GSTIN_SHAPE.test(gstin) && gstinCheckCharacter(gstin.slice(0, 14)) === gstin[14];
}
