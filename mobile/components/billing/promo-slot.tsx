import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Glyph } from '@/components/ui/glyph';
import { StyledText } from '@/components/ui/styled-text';
import { Tappable } from '@/components/ui/tappable';
import { RADIUS, SIZE, SPACE } from '@/constants/measures';
import { paletteStyles } from '@/contexts/palette-context';
import { useNavigator } from '@/hooks/use-navigator';

/** The free plan's one advertisement, which is for Pro. */
export function PromoSlot({ place }: { place: 'today' | 'assignments' }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigator = useNavigator();
  const text = t(`promo.${place}`);
  return (
    <Tappable label={text} onPress={() => navigator.navigate('Plans')} style={styles.slot}>
      <Glyph name="sparkles-outline" size={16} />
      <StyledText size="detail" tone="quiet" maxFontSizeMultiplier={1.4} style={styles.text}>
        {text}
      </StyledText>
      <Glyph name="chevron-forward" size={16} tone="quiet" />
    </Tappable>
  );
}

const useStyles = paletteStyles((palette) => ({
  slot: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    paddingHorizontal: SPACE.medium,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.line,
  },
  text: { flex: 1 },
}));
