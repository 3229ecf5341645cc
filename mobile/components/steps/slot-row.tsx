import type { Instant, Zone } from '@leeway/core/time/zone';
import type { Slot } from '@leeway/core/work/agenda';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '@/components/ui/button';
import { RailRow } from '@/components/ui/rail-row';
import { TickBox } from '@/components/ui/tick-box';
import { useNavigator } from '@/hooks/use-navigator';
import { useStepActions } from '@/hooks/use-step-actions';
import { missLine } from '@/lib/format/plan-lines';
import { minutesText, timeText } from '@/lib/format/when';

interface Props {
  slot: Slot;
  zone: Zone;
  now: Instant;
  /** A tap opens Study Mode, and the step's detail gets a button of its own. */
  opensTimer?: boolean;
}

export function SlotRow({ slot, zone, now, opensTimer }: Props): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { toggle } = useStepActions();
  const { step, assignment, tick } = slot;
  const title = t('step.ofAssignment', { step: step.title, title: assignment.title });
  const withTimer = opensTimer && !tick;
  const openDetail = (): void => navigator.navigate('Step', { stepId: step.id });
  return (
    <RailRow
      color={assignment.subject.color}
      title={title}
      details={[
        assignment.subject.name,
        tick ? t('step.done') : timeText(slot.start, zone),
        minutesText(slot.minutes),
        !tick && step.pinned && t('step.pinned'),
      ]}
      caution={tick ? undefined : missLine(step, zone, now)}
      done={!!tick}
      leading={
        <TickBox
          label={t('step.tick', { step: title })}
          ticked={!!tick}
          onToggle={() => toggle(slot)}
        />
      }
      trailing={
        withTimer && (
          <RoundButton
            icon="ellipsis-horizontal"
            label={t('step.details', { step: title })}
            onPress={openDetail}
          />
        )
      }
      onPress={withTimer ? () => navigator.navigate('StudyMode', { stepId: step.id }) : openDetail}
    />
  );
}
