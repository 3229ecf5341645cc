import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showDialog } from '@/lib/platform/dialog';
import { useNavigator } from './use-navigator';

/** Asks before a screen with unsaved edits closes. Call the result once they have been saved. */
export function useLeaveGuard(edited: boolean): () => void {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const saved = useRef(false);
  // Nothing is awaited: a browser's history stays in step only if the answer is acted on at once.
  usePreventRemove(edited, ({ data }) => {
    if (saved.current) return navigator.dispatch(data.action);
    const question = {
      question: t('common.discardQuestion'),
      detail: t('common.discardDetail'),
      action: t('common.discard'),
    };
    showDialog(question, (leave) => leave && navigator.dispatch(data.action));
  });
  return () => {
    saved.current = true;
  };
}
