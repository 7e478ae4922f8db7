export type Tone = 'neutral' | 'info' | 'good' | 'warning' | 'bad';

const light = {
  page: '#F4F6F8',
  card: '#FFFFFF',
  inset: '#EFF3F7',
  line: '#DEE4EA',
  text: '#1F2A37',
  secondary: '#475569',
  placeholder: '#5F6C80',
  /** For icons and charts. Text needs the darker `link`. */
  accent: '#1677FF',
  accentSoft: '#EAF2FF',
  link: '#0958D9',
  onLink: '#FFFFFF',
  band: '#C2410C',
  bandWarm: '#F97316',
  onBand: '#FFFFFF',
  bandGlow: 'rgba(255,255,255,0.10)',
  summary: '#F7FBFF',
  glowCool: '#DBEAFE',
  glowWarm: '#FFEDD5',
  scrim: 'rgba(15,23,42,0.55)',
  tones: {
    neutral: { text: '#475569', tint: '#E8EDF3' },
    info: { text: '#1D4ED8', tint: '#DBEAFE' },
    good: { text: '#166534', tint: '#DCFCE7' },
    warning: { text: '#92400E', tint: '#FEF3C7' },
    bad: { text: '#991B1B', tint: '#FEE2E2' },
  } satisfies Record<Tone, unknown>,
};

export type Colors = typeof light;

const dark: Colors = {
  page: '#111827',
  card: '#182331',
  inset: '#223247',
  line: '#334A63',
  text: '#EAF2FF',
  secondary: '#A6B4C8',
  placeholder: '#94A3B8',
  accent: '#91CAFF',
  accentSoft: '#193153',
  link: '#91CAFF',
  onLink: '#0B1B33',
  band: '#7C2D12',
  bandWarm: '#B4470F',
  onBand: '#FFF7ED',
  bandGlow: 'rgba(255,255,255,0.07)',
  summary: '#16263A',
  glowCool: '#1B3354',
  glowWarm: '#2B2A30',
  scrim: 'rgba(0,0,0,0.65)',
  tones: {
    neutral: { text: '#B8C4D6', tint: '#26364B' },
    info: { text: '#91CAFF', tint: '#193153' },
    good: { text: '#7CC593', tint: '#15301F' },
    warning: { text: '#E3AC53', tint: '#382A11' },
    bad: { text: '#F08A8A', tint: '#3D1C20' },
  },
};

export const PALETTES = { light, dark };
