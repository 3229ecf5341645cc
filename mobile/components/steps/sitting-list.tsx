import type { Instant, Zone } from '@leeway/core/time/zone';
import { slotsOfStep } from '@leeway/core/work/agenda';
import type { Assignment } from '@leeway/core/work/assignment-view';
import { tickMiss, unplacedMinutes } from '@leeway/core/work/step-edits';
import type { Step } from '@leeway/core/work/step-view';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { RailRow } from '@/components/ui/rail-row';
import { Section } from '@/components/ui/section';
import { TickBox } from '@/components/ui/tick-box';
import { useNavigator } from '@/hooks/use-navigator';
import { useStepActions } from '@/hooks/use-step-actions';
import { minutesText, missedDayText, momentText, sentenceCase } from '@/lib/format/when';

interface Props {
  assignment: Assignment;
  step: Step;
  zone: Zone;
  now: Instant;
}

/** A step's sittings, with those last missed and the minutes that have no place. */
export function SittingList({ assignment, step, zone, now }: Props): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { toggle, record } = useStepActions();
  const { color } = assignment.subject;
  const slots = slotsOfStep(assignment, step);
  const lastMissed = step.finished
    ? []
    : step.misses.filter(({ day }) => day === step.misses.at(-1)?.day);
  const unplacedMin = unplacedMinutes(step);
  if (slots.length === 0 && unplacedMin === 0) return null;
  const openMove = (key?: string): void =>
    navigator.navigate('MoveSitting', { stepId: step.id, key });

  return (
    <Section title={t('step.when')}>
      {lastMissed.map((miss) => {
        const title = t('step.missed', { missed: missedDayText(miss.day, zone.dayOf(now)) });
        return (
          <RailRow
            key={miss.key}
            color={color}
            title={title}
            details={[minutesText(miss.minutes), t('step.tickIfDone')]}
            leading={
              <TickBox
                label={t('step.doneAfterAll', { title })}
                ticked={false}
                onToggle={() => record(step, [tickMiss(step, miss, zone)])}
              />
            }
          />
        );
      })}
      {slots.map((slot) => {
        const { key, tick } = slot;
        const when = sentenceCase(momentText(slot.start, zone, now));
        return (
          <RailRow
            key={key}
            color={color}
            title={when}
            details={[
              minutesText(slot.minutes),
              tick ? t('step.done') : step.pinned && t('step.pinned'),
            ]}
            done={!!tick}
            leading={
              <TickBox
                label={t('step.tick', { step: when })}
                ticked={!!tick}
                onToggle={() => toggle(slot)}
              />
            }
            trailing={
              !tick && (
                <Button
                  look="plain"
                  label={t('step.moveTo')}
                  spoken={t('step.moveSpoken', { when })}
                  onPress={() => openMove(key)}
                />
              )
            }
          />
        );
      })}
      {unplacedMin > 0 && (
        <RailRow
          color={color}
          title={t('step.notPlaced')}
          details={[minutesText(unplacedMin)]}
          trailing={
            assignment.dueAt > now && (
              <Button look="plain" label={t('step.pickTime')} onPress={() => openMove()} />
            )
          }
        />
      )}
    </Section>
  );
}
