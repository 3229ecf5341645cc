import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import mark from '@/assets/mark.png';
import { SignInCard } from '@/components/sign-in/sign-in-card';
import { Notice } from '@/components/ui/notice';
import { Stack } from '@/components/ui/stack';
import { StyledText } from '@/components/ui/styled-text';
import { RADIUS, SPACE } from '@/constants/measures';
import { paletteStyles } from '@/contexts/palette-context';
import type { Ending } from '@/lib/session/session';

export function WelcomePage({ ending }: { ending: Ending | undefined }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Stack>
            <Image aria-hidden source={mark} style={styles.mark} />
            <StyledText size="overline" tone="accent">
              {t('app.name')}
            </StyledText>
            <StyledText role="heading" size="screen">
              {t('signIn.title')}
            </StyledText>
            <StyledText tone="quiet">{t('signIn.subtitle')}</StyledText>
          </Stack>
          {ending && ending !== 'by-choice' && <Notice text={t(`signIn.ended.${ending}`)} />}
          <SignInCard />
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = paletteStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACE.section,
    padding: SPACE.edge,
  },
  mark: { width: 54, height: 54, marginBottom: SPACE.small, borderRadius: RADIUS.card },
}));
