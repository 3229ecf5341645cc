import type { TextStyle } from 'react-native';

export const SPACE = {
  hair: 2,
  tight: 4,
  small: 8,
  medium: 12,
  card: 16,
  edge: 20,
  section: 24,
} as const;

export const RADIUS = { block: 6, control: 12, card: 16, feature: 20, round: 999 } as const;

export const SIZE = {
  touch: 44,
  control: 50,
  row: 62,
  narrowPage: 640,
  widePage: 1120,
  /** From this window width, pages use two columns. */
  tablet: 720,
} as const;

export const TYPE = {
  timer: { fontSize: 64, lineHeight: 76, fontWeight: '600', fontVariant: ['tabular-nums'] },
  screen: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  title: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  strong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20 },
  detail: { fontSize: 12, lineHeight: 16 },
  tiny: { fontSize: 11, lineHeight: 13, fontWeight: '600' },
  overline: {
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '700',
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
