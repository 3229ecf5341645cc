import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Form } from '@/hooks/use-form';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useNavigator } from '@/hooks/use-navigator';
import { Button } from './button';
import { FieldError } from './labelled';
import { Sheet, type SheetProps } from './sheet';

interface Props<Values, Result, Saved> extends Pick<SheetProps, 'title' | 'height' | 'children'> {
  form: Form<Values, Result>;
  /** Returns what was saved, or nothing to keep the sheet open. */
  onSave: (result: Result) => Saved | undefined;
  afterSave?: (saved: Saved) => void;
  saveLabel?: string;
  /** Stands above the button. */
  summary?: ReactNode;
  remove?: { label: string; run: () => unknown };
  /** Nothing typed here is meant to last, so closing asks no question. */
  scratch?: boolean;
}

/** An editor: labelled fields, one pinned button, and a question before edits are dropped. */
export function FormSheet<Values, Result, Saved>({
  form,
  onSave,
  afterSave,
  saveLabel,
  summary,
  remove,
  scratch,
  children,
  ...sheet
}: Props<Values, Result, Saved>): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const edited = form.edited && !scratch;
  const allowLeaving = useLeaveGuard(edited);
  const close = (): void => {
    allowLeaving();
    navigator.goBack();
  };
  const save = (result: Result): void => {
    const saved = onSave(result);
    if (saved === undefined) return;
    close();
    afterSave?.(saved);
  };
  const footer = (
    <>
      {form.hasErrors ? <FieldError error={t('common.checkFields')} /> : summary}
      <Button
        look="filled"
        label={saveLabel ?? t('common.save')}
        onPress={() => form.submit(save)}
      />
    </>
  );
  return (
    <Sheet {...sheet} edited={edited} footer={footer}>
      {children}
      {remove && (
        <Button
          look="plain"
          icon="trash-outline"
          label={remove.label}
          onPress={async () => (await remove.run()) && close()}
        />
      )}
    </Sheet>
  );
}
