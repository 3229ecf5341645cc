import type { ClockTime } from '@leeway/core/time/days';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SIZE, SPACE } from '@/constants/measures';
import { usePalette } from '@/contexts/palette-context';
import type { FieldProps } from '@/hooks/use-form';
import { useControlStyles } from './control-styles';
import { Labelled, type LabelledProps } from './labelled';

const BARE_INPUT = {
  minHeight: SIZE.control - 2,
  width: '100%',
  padding: 0,
  border: 0,
  background: 'none',
  font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, sans-serif',
};

/** The phones' picker draws nothing in a browser, which has its own. */
export function TimeField({
  value,
  onChange,
  ...labelled
}: FieldProps<ClockTime> & LabelledProps): ReactNode {
  const styles = useControlStyles();
  const palette = usePalette();
  return (
    <Labelled {...labelled}>
      <View
        style={[styles.box, { paddingHorizontal: SPACE.small }, !!labelled.error && styles.wrong]}
      >
        <input
          type="time"
          aria-label={labelled.label}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          style={{ ...BARE_INPUT, color: palette.ink }}
        />
      </View>
    </Labelled>
  );
}
