import type { Schoolwork } from '@leeway/core/work/schoolwork';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { StepRow } from '@/components/steps/step-row';
import { Notice } from '@/components/ui/notice';
import { SPACE } from '@/constants/measures';
import { useNow } from '@/hooks/use-now';

/** Every unfinished step, the soonest first. */
export function StepPicker({
  work,
  onPick,
}: {
  work: Schoolwork;
  onPick: (stepId: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const choices = work.active
    .flatMap((assignment) =>
      assignment.steps
        .filter(({ finished }) => !finished)
        .map((step) => ({ assignment, step, at: step.planned[0]?.start ?? assignment.dueAt })),
    )
    .sort((a, b) => a.at - b.at);
  return (
    <FlatList
      data={choices}
      keyExtractor={({ step }) => step.id}
      contentContainerStyle={{ gap: SPACE.small, paddingBottom: SPACE.section }}
      ListEmptyComponent={<Notice text={t('study.nothingToPick')} />}
      renderItem={({ item: { assignment, step } }) => (
        <StepRow
          named
          assignment={assignment}
          step={step}
          zone={work.zone}
          now={now}
          onPress={() => onPick(step.id)}
        />
      )}
    />
  );
}
