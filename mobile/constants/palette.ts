/** Colours by role. LOOK.md says where each is used. */
export const PALETTES = {
  light: {
    scheme: 'light',
    page: '#f3f6f1',
    card: '#fffefb',
    tinted: '#e2ece0',
    line: '#d2ddd0',
    controlLine: '#829185',
    ink: '#26332a',
    quiet: '#57655a',
    accent: '#4c6a53',
    onAccent: '#ffffff',
    amber: '#7a4f12',
    amberWash: '#f8eedb',
    busy: '#dadcd9',
    dimmed: '#ecefe9',
    scrim: 'rgba(17, 24, 19, 0.45)',
    shadow: '0 2px 10px rgba(38, 51, 42, 0.06)',
  },
  dark: {
    scheme: 'dark',
    page: '#111813',
    card: '#18211a',
    tinted: '#29382c',
    line: '#354539',
    controlLine: '#66786a',
    ink: '#edf3ed',
    quiet: '#a7b5a9',
    accent: '#86aa8d',
    onAccent: '#102015',
    amber: '#ecc888',
    amberWash: '#382e1d',
    busy: '#383c39',
    dimmed: '#0d130e',
    scrim: 'rgba(0, 0, 0, 0.6)',
    shadow: '0 2px 10px rgba(0, 0, 0, 0.25)',
  },
} as const;

export type Palette = (typeof PALETTES)[keyof typeof PALETTES];

export const SUBJECT_SWATCHES = {
  blue: '#4f83b8',
  clay: '#c4764a',
  teal: '#3f9188',
  plum: '#8f6bb0',
  rose: '#c2637f',
  gold: '#b08a2a',
  moss: '#6f9440',
  slate: '#6e7f94',
} as const;

/** A subject's colour, thinned enough for text to stand on it. */
export const washOf = (color: string): string => `${color}40`;
