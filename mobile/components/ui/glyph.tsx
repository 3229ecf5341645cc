import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { usePalette } from '@/contexts/palette-context';
import type { Tone } from './styled-text';

export type GlyphName = keyof typeof Ionicons.glyphMap;

/** An icon. It is decoration: the control or the text beside it carries the meaning. */
export function Glyph({
  name,
  size = 20,
  tone = 'accent',
}: {
  name: GlyphName;
  size?: number;
  tone?: Tone;
}): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
