/** What names, codes, order numbers and batch numbers are compared and searched by. */
export function nameKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().trim().replace(/\s+/g, ' ');
}

/** The index of the first name that an earlier one already has, or -1. */
export function indexOfRepeat(names: readonly string[]): number {
  const keys = names.map(nameKey);
  return keys.findIndex((key, index) => keys.indexOf(key) !== index);
}
