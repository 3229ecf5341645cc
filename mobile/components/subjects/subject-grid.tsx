import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Inline, Stack } from '@/components/ui/stack';
import { StyledText } from '@/components/ui/styled-text';
import { Tappable } from '@/components/ui/tappable';
import { RADIUS, SPACE } from '@/constants/measures';
import { paletteStyles } from '@/contexts/palette-context';
import { useWork } from '@/contexts/planner-context';
import { useNavigator } from '@/hooks/use-navigator';
import { paceText } from '@/lib/format/plan-lines';

export function SubjectGrid(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigator = useNavigator();
  const { subjects, active } = useWork();
  return (
    <Stack gap="medium">
      {subjects.length === 0 && <Notice text={t('subjects.empty')} />}
      <Inline wrap style={styles.grid}>
        {subjects.map(({ id, name, color, difficulty, paceFactor }) => {
          const count = t('subjects.active', {
            count: active.filter(({ subject }) => subject.id === id).length,
          });
          const effort = t('subjects.effort', { difficulty, pace: paceText(paceFactor) });
          return (
            <Tappable
              key={id}
              label={[count, name, effort].join(', ')}
              onPress={() => navigator.navigate('SubjectEditor', { id })}
              style={styles.cell}
            >
              <Card flush style={styles.folder}>
                <View style={[styles.band, { backgroundColor: color }]}>
                  <StyledText size="tiny" style={styles.count}>
                    {count}
                  </StyledText>
                </View>
                <Stack gap="tight" style={styles.body}>
                  <StyledText size="title">{name}</StyledText>
                  <StyledText size="detail" tone="quiet">
                    {effort}
                  </StyledText>
                </Stack>
              </Card>
            </Tappable>
          );
        })}
      </Inline>
      <Button
        icon="add"
        label={t('subjects.add')}
        onPress={() => navigator.navigate('SubjectEditor')}
      />
    </Stack>
  );
}

const useStyles = paletteStyles((palette) => ({
  grid: { gap: 0, margin: -6, alignItems: 'stretch' },
  cell: { width: '50%', padding: 6 },
  folder: { flex: 1, minHeight: 120 },
  band: { padding: SPACE.small, alignItems: 'flex-end' },
  count: {
    overflow: 'hidden',
    paddingHorizontal: SPACE.small,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.control,
    backgroundColor: palette.card,
  },
  body: { padding: SPACE.medium },
}));
