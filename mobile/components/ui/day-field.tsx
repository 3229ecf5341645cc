import type { Day } from '@leeway/core/time/days';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/measures';
import { paletteStyles } from '@/contexts/palette-context';
import type { FieldProps } from '@/hooks/use-form';
import { firstOfMonth, turnMonth } from '@/lib/calendar/months';
import { dateText, dayOfMonth, longDate, monthAndYear } from '@/lib/format/when';
import { Card } from './card';
import { useControlStyles } from './control-styles';
import { Glyph } from './glyph';
import { FieldError, Labelled } from './labelled';
import { MonthGrid } from './month-grid';
import { Pager } from './pager';
import { Inline, Stack } from './stack';
import { StyledText } from './styled-text';
import { Tappable } from './tappable';

interface Props extends FieldProps<Day> {
  label: string;
  today: Day;
  /** A field that shares the row, such as the time. */
  beside?: ReactNode;
}

/** A date, picked from a month that opens below it. */
export function DayField({ label, value, onChange, error, today, beside }: Props): ReactNode {
  const { t } = useTranslation();
  const control = useControlStyles();
  const styles = useStyles();
  const [openMonth, setOpenMonth] = useState<Day>();
  const shown = value ? dateText(value, today) : t('input.pickDay');

  const toggle = (): void => {
    Keyboard.dismiss();
    setOpenMonth(openMonth ? undefined : value || today);
  };
  const pick = (day: Day): void => {
    onChange(day);
    setOpenMonth(undefined);
  };
  const isFaint = (day: Day): boolean =>
    day < today || firstOfMonth(day) !== firstOfMonth(openMonth ?? day);
  const drawDay = (day: Day): ReactNode => (
    <Tappable
      label={longDate(day)}
      onPress={() => pick(day)}
      style={[styles.day, day === today && styles.today, day === value && styles.chosen]}
    >
      <StyledText
        size={isFaint(day) ? 'body' : 'strong'}
        tone={day === value ? 'onAccent' : isFaint(day) ? 'quiet' : 'ink'}
        maxFontSizeMultiplier={1.5}
      >
        {dayOfMonth(day)}
      </StyledText>
    </Tappable>
  );

  return (
    <Stack gap="tight">
      <Inline top gap="medium">
        <Stack fill>
          <Labelled label={label}>
            <Tappable
              label={`${label}, ${shown}`}
              aria-expanded={!!openMonth}
              onPress={toggle}
              style={[control.box, control.picker, !!error && control.wrong]}
            >
              <Glyph name="calendar-outline" size={18} />
              <StyledText style={[control.text, styles.shrink]}>{shown}</StyledText>
            </Tappable>
          </Labelled>
        </Stack>
        {beside && <Stack fill>{beside}</Stack>}
      </Inline>
      <FieldError error={error} />
      {openMonth && (
        <Card style={styles.month}>
          <Pager
            unit="month"
            title={monthAndYear(openMonth)}
            onTurn={(direction) => setOpenMonth(turnMonth(openMonth, direction))}
          />
          <MonthGrid day={openMonth} drawDay={drawDay} />
        </Card>
      )}
    </Stack>
  );
}

const useStyles = paletteStyles((palette) => ({
  shrink: { flexShrink: 1 },
  month: { padding: SPACE.tight, gap: 0 },
  day: {
    width: '100%',
    minHeight: SIZE.touch,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { backgroundColor: palette.tinted },
  chosen: { backgroundColor: palette.accent },
}));
