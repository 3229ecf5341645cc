import { markDone, removeAssignment, reopenAssignment } from '@leeway/core/work/assignment-edits';
import { standingOf } from '@leeway/core/work/outlook';
import { findAssignment } from '@leeway/core/work/schoolwork';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlanCard } from '@/components/assignments/plan-card';
import { RemedyList } from '@/components/assignments/remedy-list';
import { Verdict } from '@/components/assignments/verdict';
import { StepRow } from '@/components/steps/step-row';
import { Button, RoundButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { GonePage } from '@/components/ui/gone-page';
import { Page } from '@/components/ui/page';
import { Section, TwoColumns } from '@/components/ui/section';
import { Stack } from '@/components/ui/stack';
import type { RouteProps } from '@/constants/routes';
import { useWork } from '@/contexts/planner-context';
import { useEdit } from '@/hooks/use-edit';
import { useNow } from '@/hooks/use-now';
import { momentText } from '@/lib/format/when';

export function AssignmentPage({
  route: { params },
  navigation,
}: RouteProps<'Assignment'>): ReactNode {
  const { t } = useTranslation();
  const work = useWork();
  const now = useNow();
  const edit = useEdit();
  const assignment = findAssignment(work, params.id);
  if (!assignment) return <GonePage />;

  const { zone } = work;
  const { id, title, subject, steps } = assignment;
  const standing = standingOf(assignment, now);
  const openEditor = (): void => navigation.navigate('AssignmentEditor', { id });
  const remove = (): void => {
    navigation.goBack();
    edit(removeAssignment(assignment), { say: () => t('common.deleted', { title }) });
  };
  const doneButton = (
    <Button
      look="outlined"
      icon="checkmark"
      label={t('assignment.markDone')}
      onPress={() =>
        edit(markDone(assignment, now), { say: () => t('assignment.nowDone', { title }) })
      }
    />
  );

  const plan = (
    <>
      <Card
        look={standing === 'short' || standing === 'past-due' ? 'amber' : 'tinted'}
        gap="medium"
      >
        <Verdict assignment={assignment} zone={zone} now={now} />
        {standing === 'short' && <RemedyList work={work} id={id} now={now} />}
        {standing === 'past-due' && (
          <Stack>
            <Button
              look="outlined"
              icon="calendar-outline"
              label={t('assignment.newDate')}
              onPress={openEditor}
            />
            {doneButton}
          </Stack>
        )}
      </Card>
      <PlanCard assignment={assignment} zone={zone} now={now} />
    </>
  );
  const stepList = (
    <>
      <Section title={t('editor.steps')}>
        {steps.map((step) => (
          <StepRow
            key={step.id}
            assignment={assignment}
            step={step}
            zone={zone}
            now={now}
            onPress={() => navigation.navigate('Step', { stepId: step.id })}
          />
        ))}
      </Section>
      <Stack gap="tight">
        {(standing === 'fits' || standing === 'short') && doneButton}
        {standing === 'done' && (
          <Button
            look="outlined"
            icon="refresh"
            label={t('assignment.reopen')}
            onPress={() => edit(reopenAssignment(assignment), { about: id })}
          />
        )}
        <Button look="plain" icon="trash-outline" label={t('assignment.delete')} onPress={remove} />
      </Stack>
    </>
  );
  return (
    <Page
      wide
      leave="back"
      title={title}
      subtitle={`${subject.name} · ${t('assignment.due', { when: momentText(assignment.dueAt, zone, now) })}`}
      actions={
        <RoundButton
          look="outlined"
          icon="create-outline"
          label={t('assignment.edit')}
          onPress={openEditor}
        />
      }
    >
      <TwoColumns first={plan} second={stepList} />
    </Page>
  );
}
