import { type ClockTime, toClockTime } from '@leeway/core/time/days';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { FieldProps } from '@/hooks/use-form';
import { USES_24_HOURS } from '@/lib/format/locale';
import { clockText } from '@/lib/format/when';
import { useControlStyles } from './control-styles';
import { Labelled, type LabelledProps } from './labelled';
import { Inline } from './stack';
import { StyledText } from './styled-text';
import { Tappable } from './tappable';

export function TimeField({
  value,
  onChange,
  ...labelled
}: FieldProps<ClockTime> & LabelledProps): ReactNode {
  const styles = useControlStyles();
  const picker = {
    mode: 'time',
    // A clock time belongs to no zone, so the picker is kept out of the device's.
    timeZoneName: 'UTC',
    value: new Date(`2023-01-01T${value}:00Z`),
    onValueChange: (_: unknown, date: Date) =>
      onChange(toClockTime(date.getUTCHours() * 60 + date.getUTCMinutes())),
  } as const;
  return (
    <Labelled {...labelled}>
      {Platform.OS === 'ios' ? (
        <Inline style={{ minHeight: styles.box.minHeight }}>
          <DateTimePicker {...picker} display="compact" accessibilityLabel={labelled.label} />
        </Inline>
      ) : (
        <Tappable
          label={`${labelled.label}, ${clockText(value)}`}
          onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: USES_24_HOURS })}
          style={[styles.box, styles.picker, !!labelled.error && styles.wrong]}
        >
          <StyledText style={styles.text}>{clockText(value)}</StyledText>
        </Tappable>
      )}
    </Labelled>
  );
}
