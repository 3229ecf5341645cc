import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE } from '@/constants/measures';
import { usePalette } from '@/contexts/palette-context';
import type { PendingRequest } from '@/hooks/use-request';
import { Notice } from './notice';
import { Inline } from './stack';
import { StyledText } from './styled-text';

const STILL_TRYING_AFTER_MS = 10_000;

export function Waiting({ text }: { text?: string }): ReactNode {
  const { t } = useTranslation();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), STILL_TRYING_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Inline style={styles.row} aria-live="polite">
      <ActivityIndicator color={usePalette().accent} aria-label={t('common.waiting')} />
      <StyledText tone="quiet" style={styles.text}>
        {slow ? t('common.stillTrying') : text}
      </StyledText>
    </Inline>
  );
}

export function RequestProgress({
  request,
  text,
}: {
  request: PendingRequest;
  text?: string;
}): ReactNode {
  if (request.busy) return <Waiting text={text} />;
  return request.failure ? <Notice problem text={request.failure} /> : null;
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', padding: SPACE.small },
  text: { flexShrink: 1 },
});
