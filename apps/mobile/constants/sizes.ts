export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, page: 18, xl: 24 } as const;
export type Space = keyof typeof SPACE;

export const RADIUS = { section: 24, card: 22, tile: 18, control: 16, small: 10, pill: 999 } as const;

export const SIZE = {
  /** The least that anything tappable measures. */
  target: 48,
  control: 52,
  header: 56,
  icon: 22,
  iconSmall: 18,
  iconLarge: 28,
  /** From this width the tablet layout applies. */
  wide: 840,
  rail: 92,
  listPane: 400,
  dialog: 520,
  form: 980,
} as const;

export const TYPE = {
  title: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  figure: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 25, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  meta: { fontSize: 13, lineHeight: 18 },
  tag: { fontSize: 12, lineHeight: 17, fontWeight: '700' },
} as const;
