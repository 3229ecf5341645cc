import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/constants/measures';
import { paletteStyles } from '@/contexts/palette-context';
import { Stack } from './stack';

interface Props extends ComponentProps<typeof Stack> {
  look?: 'paper' | 'tinted' | 'amber';
  /** For rows that run to the card's edges. */
  flush?: boolean;
}

export function Card({ look = 'paper', flush, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  return <Stack {...rest} style={[styles.card, styles[look], flush && styles.flush, style]} />;
}

const useStyles = paletteStyles((palette) => ({
  card: {
    padding: SPACE.card,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
    boxShadow: palette.shadow,
  },
  flush: { padding: 0, gap: 0, overflow: 'hidden' },
  paper: { backgroundColor: palette.card },
  tinted: { backgroundColor: palette.tinted, borderRadius: RADIUS.feature },
  amber: { backgroundColor: palette.amberWash, borderColor: palette.amberWash },
}));
