import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPE } from '@/constants/measures';
import { paletteStyles } from '@/contexts/palette-context';

export type Tone = 'ink' | 'quiet' | 'accent' | 'onAccent' | 'amber';

interface Props extends TextProps {
  size?: keyof typeof TYPE;
  tone?: Tone;
}

export function StyledText({ size = 'body', tone = 'ink', style, ...rest }: Props): ReactNode {
  return <Text {...rest} style={[sizes[size], useTones()[tone], style]} />;
}

const sizes = StyleSheet.create(TYPE);

const useTones = paletteStyles((palette) => ({
  ink: { color: palette.ink },
  quiet: { color: palette.quiet },
  accent: { color: palette.accent },
  onAccent: { color: palette.onAccent },
  amber: { color: palette.amber },
}));
