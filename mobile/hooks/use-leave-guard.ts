import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmLoss } from '@/lib/platform/confirm';
import { useNavigator } from './use-navigator';

/** Asks before a screen with unsaved edits closes. Call the result once they have been saved. */
export function useLeaveGuard(edited: boolean): () => void {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const saved = useRef(false);
  usePreventRemove(edited, async ({ data }) => {
    const leave =
      saved.current ||
      (await confirmLoss(
        t('common.discardQuestion'),
        t('common.discardDetail'),
        t('common.discard'),
      ));
    if (leave) navigator.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
}
