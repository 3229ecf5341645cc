import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform } from 'react-native';
import { useStore } from 'zustand';
import { RADIUS, SIZE, SPACE } from '@/constants/measures';
import { paletteStyles } from '@/contexts/palette-context';
import { showToast, toastStore } from '@/lib/toast';
import { Button, RoundButton } from './button';
import { Inline, Stack } from './stack';
import { StyledText } from './styled-text';

/** It takes its own space at the foot of the screen in sight, so it never covers a row. */
export function ToastLine(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const inSight = useIsFocused();
  const toast = useStore(toastStore, (state) => (inSight ? state.toast : undefined));

  useEffect(() => {
    // iOS has no live regions.
    if (toast && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.text);
  }, [toast]);

  if (!toast) return null;
  return (
    <Inline gap="hair" role="status" aria-live="polite" style={styles.toast}>
      <Stack fill>
        <StyledText numberOfLines={6}>{toast.text}</StyledText>
      </Stack>
      {toast.undo && <Button look="plain" label={t('common.undo')} onPress={toast.undo} />}
      <RoundButton icon="close" label={t('common.dismiss')} onPress={() => showToast(undefined)} />
    </Inline>
  );
}

const useStyles = paletteStyles((palette) => ({
  toast: {
    minHeight: SIZE.control,
    marginBottom: SPACE.small,
    paddingLeft: SPACE.card,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.accent,
    backgroundColor: palette.tinted,
  },
}));
