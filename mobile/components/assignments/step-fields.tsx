import { LIMITS } from '@leeway/core/limits';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RoundButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/labelled';
import { Inline, Stack } from '@/components/ui/stack';
import { StyledText } from '@/components/ui/styled-text';
import { TextField } from '@/components/ui/text-field';
import { SPACE } from '@/constants/measures';
import type { Form } from '@/hooks/use-form';
import {
  type AssignmentValues,
  blankStep,
  type StepValues,
  withSteps,
  withTotal,
} from '@/lib/forms/assignment-form';

interface Props {
  form: Form<AssignmentValues>;
  doneIds: readonly string[] | undefined;
}

/** The total time, and the steps to rename, re-time, reorder, delete and add. */
export function StepFields({ form, doneIds }: Props): ReactNode {
  const { t } = useTranslation();
  const { steps } = form.values;
  const [shape, setShape] = useState(steps);
  const setSteps = (changed: StepValues[]): void => form.change(withSteps(changed));
  const changeStep = (index: number, change: Partial<StepValues>): void =>
    setSteps(steps.map((step, at) => (at === index ? { ...step, ...change } : step)));
  const swapWithNext = (index: number): void =>
    setSteps([
      ...steps.slice(0, index),
      ...steps.slice(index, index + 2).reverse(),
      ...steps.slice(index + 2),
    ]);
  const full = steps.length >= LIMITS.stepsPerAssignment;

  return (
    <Stack gap="medium">
      <TextField
        label={t('editor.total')}
        hint={t('editor.totalHint')}
        inputMode="numeric"
        {...form.field('total')}
        onFocus={() => setShape(steps)}
        onChange={(total) => form.change(withTotal(total, shape))}
      />
      <StyledText size="strong">{t('editor.steps')}</StyledText>
      {steps.map((step, index) => {
        const number = index + 1;
        return (
          <Card key={step.id} gap="tight" style={{ padding: SPACE.small }}>
            <TextField
              quietLabel
              label={t('editor.stepTitle', { number })}
              placeholder={t('editor.stepPlaceholder')}
              value={step.title}
              error={form.errorAt('steps', index, 'title')}
              onChange={(title) => changeStep(index, { title })}
            />
            <Inline gap="tight">
              <Stack style={{ width: 84 }}>
                <TextField
                  quietLabel
                  label={t('editor.stepMinutes', { number })}
                  inputMode="numeric"
                  value={step.estMin}
                  onChange={(estMin) => changeStep(index, { estMin })}
                />
              </Stack>
              <StyledText tone="quiet" style={{ flex: 1 }}>
                {t('when.minutesUnit')}
              </StyledText>
              <RoundButton
                repeatable
                icon="arrow-up"
                label={t('editor.stepUp', { number })}
                disabled={index === 0}
                onPress={() => swapWithNext(index - 1)}
              />
              <RoundButton
                repeatable
                icon="arrow-down"
                label={t('editor.stepDown', { number })}
                disabled={number === steps.length}
                onPress={() => swapWithNext(index)}
              />
              <RoundButton
                icon="trash-outline"
                label={t('editor.stepDelete', { number })}
                disabled={steps.length === 1}
                onPress={() => setSteps(steps.filter((other) => other !== step))}
              />
            </Inline>
            <FieldError error={form.errorAt('steps', index, 'estMin')} />
            {doneIds?.includes(step.id) && (
              <StyledText size="detail" tone="quiet">
                {t('editor.stepDone')}
              </StyledText>
            )}
          </Card>
        );
      })}
      <Button
        icon="add"
        disabled={full}
        label={
          full ? t('editor.stepsFull', { count: LIMITS.stepsPerAssignment }) : t('editor.addStep')
        }
        onPress={() => setSteps([...steps, blankStep()])}
      />
    </Stack>
  );
}
