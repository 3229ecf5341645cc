import { minutesIn } from '@leeway/core/planning/effective-minutes';
import type { Instant, Zone } from '@leeway/core/time/zone';
import type { Assignment } from '@leeway/core/work/assignment-view';
import { unplacedMinutes } from '@leeway/core/work/step-edits';
import type { Step } from '@leeway/core/work/step-view';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Glyph } from '@/components/ui/glyph';
import { RailRow } from '@/components/ui/rail-row';
import { missLine } from '@/lib/format/plan-lines';
import { minutesText, momentText, sentenceCase } from '@/lib/format/when';

interface Props {
  assignment: Assignment;
  step: Step;
  zone: Zone;
  now: Instant;
  /** Names the assignment too, for a list that mixes them. */
  named?: boolean;
  onPress: () => void;
}

/** A whole step, whatever its sittings. */
export function StepRow({ assignment, step, zone, now, named, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const [next] = step.planned;
  const unplacedMin = unplacedMinutes(step);
  const doneMin = minutesIn(step.done);
  const length =
    step.finished || doneMin === 0
      ? minutesText(step.actualMin ?? (doneMin || step.effectiveMin))
      : t('step.left', { count: step.effectiveMin - doneMin, total: step.effectiveMin });
  return (
    <RailRow
      color={assignment.subject.color}
      title={
        named ? t('step.ofAssignment', { step: step.title, title: assignment.title }) : step.title
      }
      details={[
        step.finished && t('step.done'),
        next && sentenceCase(momentText(next.start, zone, now)),
        length,
        step.planned.length > 1 && t('step.sittings', { count: step.planned.length }),
        step.pinned && t('step.pinned'),
      ]}
      caution={
        unplacedMin > 0 ? t('step.unscheduled', { count: unplacedMin }) : missLine(step, zone, now)
      }
      done={step.finished}
      trailing={<Glyph name="chevron-forward" size={17} tone="quiet" />}
      onPress={onPress}
    />
  );
}
