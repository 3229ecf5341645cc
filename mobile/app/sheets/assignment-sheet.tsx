import type { TemplateId } from '@leeway/core/records/fields';
import { addDays, daysFrom } from '@leeway/core/time/days';
import { type AssignmentDetails, saveAssignment } from '@leeway/core/work/assignment-edits';
import { outlookOf, standingOf } from '@leeway/core/work/outlook';
import { findAssignment, type Schoolwork } from '@leeway/core/work/schoolwork';

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  SubjectChips,
  TemplateChips,
  WeightField,
} from '@/components/assignments/assignment-fields';
import { PlanCard } from '@/components/assignments/plan-card';
import { StepFields } from '@/components/assignments/step-fields';
import { Verdict } from '@/components/assignments/verdict';
import { PickOne } from '@/components/ui/chips';
import { DayField } from '@/components/ui/day-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { StyledText } from '@/components/ui/styled-text';
import { TextField } from '@/components/ui/text-field';
import { TimeField } from '@/components/ui/time-field';
import type { RouteProps } from '@/constants/routes';
import { useWork } from '@/contexts/planner-context';
import { useEditor } from '@/hooks/use-editor';
import { useForm } from '@/hooks/use-form';
import { useNow } from '@/hooks/use-now';
import { usePlanPreview } from '@/hooks/use-plan-preview';
import { heavyLine, savedLine } from '@/lib/format/plan-lines';
import { dayText, longDate, sentenceCase } from '@/lib/format/when';
import {
  assignmentSchema,
  assignmentValues,
  blankAssignment,
  hasOwnSteps,
  withTemplate,
} from '@/lib/forms/assignment-form';
import { confirmLoss } from '@/lib/platform/confirm';

const DAYS_AS_CHIPS = 7;

export function AssignmentSheet({ route, navigation }: RouteProps<'AssignmentEditor'>): ReactNode {
  const { t } = useTranslation();
  const work = useWork();
  const { atOpen, edit } = useEditor();
  const now = useNow();
  const { zone } = work;
  const today = zone.dayOf(now);
  const existing = findAssignment(atOpen, route.params?.id ?? '');
  const schema = assignmentSchema(zone, now, existing?.dueAt);
  const form = useForm(schema, () =>
    existing ? assignmentValues(existing, zone) : blankAssignment(work),
  );
  const { id } = form.values;
  const preview = usePlanPreview(work, schema, form.values, now);

  const save = (details: AssignmentDetails): Schoolwork | undefined =>
    edit(saveAssignment(atOpen, details), {
      about: id,
      say: (after) => savedLine(after, id, now),
    });
  const showRemediesIfShort = (after: Schoolwork): void => {
    const saved = findAssignment(after, id);
    if (!existing && saved && standingOf(saved, now) === 'short')
      navigation.navigate('Assignment', { id });
  };
  const pickTemplate = async (templateId: TemplateId): Promise<void> => {
    if (templateId === form.values.templateId) return;
    const atStake = hasOwnSteps(form.values) || !!existing?.lastWorkedAt;
    if (
      atStake &&
      !(await confirmLoss(
        t('editor.replaceQuestion'),
        t('editor.replaceDetail'),
        t('editor.replace'),
      ))
    )
      return;
    form.change(withTemplate(templateId));
  };

  const heavy = preview && heavyLine(preview.assignment, outlookOf(preview.assignment, zone, now));
  const summary = preview && (
    <>
      <Verdict assignment={preview.assignment} zone={zone} now={now} />
      {preview.shortened.length > 0 && (
        <StyledText size="detail" tone="amber" numberOfLines={2}>
          {t('editor.wouldShorten', {
            titles: preview.shortened.map(({ title }) => title).join(', '),
          })}
        </StyledText>
      )}
    </>
  );
  const dayChoices = daysFrom(addDays(today, 1), DAYS_AS_CHIPS).map((day) => {
    const label = sentenceCase(dayText(day, today));
    return { value: day, label, spoken: t('editor.dueOn', { label, date: longDate(day) }) };
  });
  return (
    <FormSheet
      title={t(existing ? 'assignment.edit' : 'editor.new')}
      form={form}
      onSave={save}
      afterSave={showRemediesIfShort}
      summary={summary}
    >
      <TextField label={t('editor.title')} autoFocus={!existing} {...form.field('title')} />
      <SubjectChips subjects={work.subjects} {...form.field('subjectId')} />
      <PickOne
        label={t('editor.due')}
        choices={dayChoices}
        {...form.field('dueDay')}
        error={undefined}
      />
      <DayField
        label={t('editor.dueDay')}
        today={today}
        beside={<TimeField label={t('editor.dueTime')} {...form.field('dueTime')} />}
        {...form.field('dueDay')}
      />
      <WeightField hint={heavy ?? t('editor.weightHint')} {...form.field('gradeWeightPct')} />
      <TemplateChips value={form.values.templateId} onChange={pickTemplate} />
      {preview && (
        <PlanCard withoutHeavyLine assignment={preview.assignment} zone={zone} now={now} />
      )}
      <StepFields
        form={form}
        doneIds={existing?.steps.filter(({ finished }) => finished).map((step) => step.id)}
      />
    </FormSheet>
  );
}
