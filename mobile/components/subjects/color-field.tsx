import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import { Chip } from '@/components/ui/chips';
import { ColorDot } from '@/components/ui/color-dot';
import { Labelled } from '@/components/ui/labelled';
import { Inline } from '@/components/ui/stack';
import { Tappable } from '@/components/ui/tappable';
import { RADIUS, SIZE, SPACE } from '@/constants/measures';
import { SUBJECT_SWATCHES } from '@/constants/palette';
import { paletteStyles } from '@/contexts/palette-context';
import type { FieldProps } from '@/hooks/use-form';

const SWATCH_NAMES = Object.keys(SUBJECT_SWATCHES) as (keyof typeof SUBJECT_SWATCHES)[];

export function ColorField({ value, onChange }: FieldProps<string>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [mixing, setMixing] = useState(false);
  const isPreset = SWATCH_NAMES.some((name) => SUBJECT_SWATCHES[name] === value);
  return (
    <Labelled label={t('subjects.color')}>
      <Inline wrap gap="tight" role="radiogroup" aria-label={t('subjects.color')}>
        {SWATCH_NAMES.map((name) => {
          const color = SUBJECT_SWATCHES[name];
          return (
            <Tappable
              key={name}
              role="radio"
              aria-checked={color === value}
              label={t(`color.${name}`)}
              onPress={() => onChange(color)}
              style={[styles.swatch, color === value && styles.chosen]}
            >
              <ColorDot color={color} size={32} />
            </Tappable>
          );
        })}
        <Chip
          role="radio"
          chosen={!isPreset}
          color={isPreset ? undefined : value}
          label={t('color.custom')}
          onPress={() => setMixing(!mixing)}
        />
      </Inline>
      {mixing && (
        <ColorPicker
          value={value}
          onCompleteJS={({ hex }) => onChange(hex.slice(0, 7).toLowerCase())}
          style={styles.mixer}
        >
          <Panel1 accessibilityLabel={t('color.shade')} style={styles.panel} />
          <HueSlider accessibilityLabel={t('color.hue')} />
        </ColorPicker>
      )}
    </Labelled>
  );
}

const useStyles = paletteStyles((palette) => ({
  swatch: {
    width: SIZE.touch,
    height: SIZE.touch,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
  chosen: { borderColor: palette.ink },
  mixer: { gap: SPACE.card, paddingVertical: SPACE.small },
  panel: { height: 140 },
}));
