import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/constants/measures';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the width that is left in a row. */
  fill?: boolean;
}

export function Stack({ gap = 'small', fill, style, ...rest }: Props): ReactNode {
  return <View {...rest} style={[{ gap: SPACE[gap] }, fill && styles.fill, style]} />;
}

export function Inline({
  wrap,
  top,
  style,
  ...rest
}: Props & { wrap?: boolean; top?: boolean }): ReactNode {
  return <Stack {...rest} style={[styles.row, wrap && styles.wrap, top && styles.top, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
});
