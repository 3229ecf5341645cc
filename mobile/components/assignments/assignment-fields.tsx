import { field, type TemplateId } from '@leeway/core/records/fields';
import type { Subject } from '@leeway/core/work/subjects';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, PickOne } from '@/components/ui/chips';
import { TextField } from '@/components/ui/text-field';
import type { FieldProps } from '@/hooks/use-form';
import { useNavigator } from '@/hooks/use-navigator';
import { afterKeyboardHides } from '@/lib/platform/keyboard';

// Fields that the editor and the scan's review list share.

export function SubjectChips({
  subjects,
  ...props
}: FieldProps<string> & { subjects: readonly Subject[] }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const subjectsBeforeAdding = useRef<readonly Subject[]>(undefined);
  const { onChange } = props;

  // A subject made from here is the one that was wanted.
  useEffect(() => {
    const before = subjectsBeforeAdding.current;
    const added = before && subjects.find(({ id }) => !before.some((old) => old.id === id));
    if (!added) return;
    subjectsBeforeAdding.current = undefined;
    onChange(added.id);
  }, [subjects, onChange]);

  const addSubject = (): void => {
    subjectsBeforeAdding.current = subjects;
    afterKeyboardHides(() => navigator.navigate('SubjectEditor'));
  };
  return (
    <PickOne
      label={t('editor.subject')}
      choices={subjects.map(({ id, name, color }) => ({ value: id, label: name, color }))}
      {...props}
    >
      <Chip
        role="button"
        label={t('editor.newSubject')}

        onPress={addSubject}
      />
    </PickOne>
  );
}

export function TemplateChips(props: FieldProps<TemplateId>): ReactNode {
  const { t } = useTranslation();
  const choices = field.templateId.options.map((value) => ({
    value,
    label: t(`template.${value}`),
  }));
  return <PickOne label={t('editor.template')} choices={choices} {...props} />;
}

export function WeightField(props: FieldProps<string> & { hint?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('editor.weight')}
      placeholder={t('common.optional')}
      inputMode="decimal"
      {...props}
    />
  );
}
