import { explainStep } from '@leeway/core/planning/reasons';
import { tonightSpan } from '@leeway/core/work/agenda';
import { findStep, planInputOf } from '@leeway/core/work/schoolwork';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssignmentRow } from '@/components/assignments/assignment-row';
import { SittingList } from '@/components/steps/sitting-list';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { GonePage } from '@/components/ui/gone-page';
import { Page } from '@/components/ui/page';
import { Section } from '@/components/ui/section';
import { Stack } from '@/components/ui/stack';
import { StyledText } from '@/components/ui/styled-text';
import type { RouteProps } from '@/constants/routes';
import { useWork } from '@/contexts/planner-context';
import { useNow } from '@/hooks/use-now';
import { useStepActions } from '@/hooks/use-step-actions';
import { minutesLine, missLine, reasonLine } from '@/lib/format/plan-lines';

export function StepPage({ route, navigation }: RouteProps<'Step'>): ReactNode {
  const { t } = useTranslation();
  const work = useWork();
  const now = useNow();
  const actions = useStepActions();
  const { stepId } = route.params;
  const found = findStep(work, stepId);
  if (!found) return <GonePage />;

  const { assignment, step } = found;
  const { zone } = work;
  const missed = missLine(step, zone, now);
  const isTonight = step.planned.some(({ start }) => start < tonightSpan(work, now).end);
  const why = (): string => {
    if (step.finished)
      return step.actualMin ? t('step.took', { count: step.actualMin }) : t('step.finished');
    if (assignment.dueAt <= now) return t('verdict.past-due');
    return reasonLine(explainStep(planInputOf(work, now), stepId), work, now);
  };

  return (
    <Page leave="back" title={step.title} subtitle={minutesLine(assignment, [step])}>
      <Card look="tinted" gap="tight">
        <StyledText size="overline" tone="quiet">
          {t(step.finished ? 'step.done' : 'why.title')}
        </StyledText>
        <StyledText>{why()}</StyledText>
        {missed && <StyledText tone="amber">{missed}</StyledText>}
      </Card>
      <SittingList assignment={assignment} step={step} zone={zone} now={now} />
      {!step.finished && (
        <Stack>
          <Button
            look="filled"
            icon="checkmark"
            label={t('step.finish')}
            onPress={() => actions.finish(step)}
          />
          {isTonight && (
            <Button
              icon="moon-outline"
              label={t('step.notTonight')}
              onPress={() => actions.putOff(step)}
            />
          )}
          {step.pinned && (
            <Button
              icon="pin-outline"
              label={t('step.unpin')}
              onPress={() => actions.unpin(step)}
            />
          )}
          <Button
            icon="timer-outline"
            label={t('step.study')}
            onPress={() => navigation.navigate('StudyMode', { stepId })}
          />
        </Stack>
      )}
      <Section title={t('step.partOf')}>
        <AssignmentRow assignment={assignment} zone={zone} now={now} />
      </Section>
    </Page>
  );
}
