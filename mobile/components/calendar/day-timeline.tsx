import type { Instant, Zone } from '@leeway/core/time/zone';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SlotRow } from '@/components/steps/slot-row';
import { Button } from '@/components/ui/button';
import { Glyph } from '@/components/ui/glyph';
import { Notice } from '@/components/ui/notice';
import { RailRow } from '@/components/ui/rail-row';
import { Section } from '@/components/ui/section';
import { usePalette } from '@/contexts/palette-context';
import { useNavigator } from '@/hooks/use-navigator';
import type { DayEntries } from '@/lib/calendar/day-entries';
import { longDate, rangeText, timeText } from '@/lib/format/when';

export function DayTimeline({
  entries,
  zone,
  now,
}: {
  entries: DayEntries;
  zone: Zone;
  now: Instant;
}): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const palette = usePalette();
  const rows = [
    ...entries.slots.map((slot) => ({
      key: slot.key,
      at: slot.start,
      row: <SlotRow slot={slot} zone={zone} now={now} />,
    })),
    ...entries.occurrences.map(({ commitment, date, start }) => ({
      key: `${commitment.id} ${date}`,
      at: start,
      row: (
        <RailRow
          color={palette.controlLine}
          title={commitment.title}
          details={[rangeText(commitment)]}
          onPress={() => navigator.navigate('CommitmentEditor', { id: commitment.id, date })}
        />
      ),
    })),
    ...entries.due.map(({ id, title, subject, dueAt, finished }) => ({
      key: id,
      at: dueAt,
      row: (
        <RailRow
          color={subject.color}
          title={t('calendar.due', { title })}
          details={[subject.name, timeText(dueAt, zone)]}
          done={finished}
          trailing={<Glyph name="flag" />}
          onPress={() => navigator.navigate('Assignment', { id })}
        />
      ),
    })),
  ].sort((a, b) => a.at - b.at);
  return (
    <Section title={longDate(entries.day)}>
      {entries.isBuffer && <Notice text={t('calendar.bufferNote')} />}
      {rows.length === 0 && <Notice text={t('calendar.emptyDay')} />}
      {rows.map(({ key, row }) => (
        <Fragment key={key}>{row}</Fragment>
      ))}
      <Button
        look="plain"
        icon="add"
        label={t('calendar.addOnDay')}
        onPress={() =>
          navigator.navigate('CommitmentEditor', { date: entries.day, start: '16:00' })
        }
      />
    </Section>
  );
}
