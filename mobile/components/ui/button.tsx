import type { ReactNode } from 'react';
import { RADIUS, SIZE, SPACE } from '@/constants/measures';
import { paletteStyles } from '@/contexts/palette-context';
import { Glyph, type GlyphName } from './glyph';
import { StyledText } from './styled-text';
import { Tappable } from './tappable';

interface Props {
  label: string;
  onPress: () => void;
  look?: 'filled' | 'tinted' | 'outlined' | 'plain';
  icon?: GlyphName;
  disabled?: boolean;
  repeatable?: boolean;
}

export function Button({
  label,
  spoken,
  look = 'tinted',
  icon,
  ...rest
}: Props & { spoken?: string }): ReactNode {
  const styles = useStyles();
  const tone = look === 'filled' ? 'onAccent' : 'accent';
  return (
    <Tappable
      {...rest}
      label={spoken ?? label}
      style={[styles.button, styles[look], look === 'plain' && styles.compact]}
    >
      {icon && <Glyph name={icon} size={18} tone={tone} />}
      <StyledText size="strong" tone={tone} style={styles.label}>
        {label}
      </StyledText>
    </Tappable>
  );
}

export function RoundButton({
  look = 'plain',
  icon,
  ...rest
}: Props & { icon: GlyphName }): ReactNode {
  const styles = useStyles();
  return (
    <Tappable {...rest} style={[styles.round, styles[look]]}>
      <Glyph name={icon} size={22} tone={look === 'filled' ? 'onAccent' : 'accent'} />
    </Tappable>
  );
}

const useStyles = paletteStyles((palette) => ({
  button: {
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.card,
    paddingVertical: SPACE.small,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.small,
  },
  compact: { minHeight: SIZE.touch, paddingHorizontal: SPACE.small },
  round: {
    width: SIZE.touch,
    height: SIZE.touch,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { flexShrink: 1, textAlign: 'center' },
  filled: { backgroundColor: palette.accent },
  tinted: { backgroundColor: palette.tinted },
  outlined: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.line },
  plain: {},
}));
