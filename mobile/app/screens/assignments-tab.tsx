import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { AddAssignmentButton } from '@/components/assignments/add-assignment-button';
import { AssignmentRow } from '@/components/assignments/assignment-row';
import { PromoSlot } from '@/components/billing/promo-slot';
import { RoundButton } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { StyledText } from '@/components/ui/styled-text';
import { SPACE } from '@/constants/measures';
import { useAccount } from '@/contexts/account-context';
import { useWork } from '@/contexts/planner-context';
import { useIsTablet } from '@/hooks/use-is-tablet';
import { useNavigator } from '@/hooks/use-navigator';
import { useNow } from '@/hooks/use-now';

export function AssignmentsTab(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { pro, activeAssignments } = useAccount().allowance;
  const { assignments, active, zone } = useWork();
  const now = useNow();
  const completed = assignments.filter(({ finished }) => finished).reverse();
  const sections = [
    { key: 'active' as const, data: active },
    { key: 'completed' as const, data: completed },
  ].filter(({ data }) => data.length > 0);
  const lists =
    useIsTablet() && sections.length > 1 ? sections.map((section) => [section]) : [sections];
  return (
    <Page
      fixed
      wide
      title={t('tabs.Assignments')}
      subtitle={t(pro ? 'assignment.activeCount' : 'assignment.activeOfLimit', {
        count: active.length,
        limit: activeAssignments,
      })}
      actions={
        <>
          <RoundButton
            look="outlined"
            icon="scan-outline"
            label={t('scan.title')}
            onPress={() => navigator.navigate('Scan')}
          />
          <AddAssignmentButton />
        </>
      }
      footer={!pro && <PromoSlot place="assignments" />}
    >
      {active.length === 0 && <Notice text={t('assignment.empty')} />}
      <View style={styles.lists}>
        {lists.map((listSections, index) => (
          <SectionList
            key={index}
            sections={listSections}
            windowSize={5}
            stickySectionHeadersEnabled={false}
            style={styles.list}
            contentContainerStyle={styles.content}
            renderSectionHeader={({ section }) => (
              <StyledText role="heading" size="overline" tone="quiet" style={styles.heading}>
                {t(`assignment.section.${section.key}`)}
              </StyledText>
            )}
            renderItem={({ item }) => (
              <View style={styles.row}>
                <AssignmentRow assignment={item} zone={zone} now={now} />
              </View>
            )}
          />
        ))}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  lists: { flex: 1, flexDirection: 'row', gap: SPACE.section },
  list: { flex: 1 },
  content: { paddingBottom: SPACE.card },
  heading: { paddingTop: SPACE.medium, paddingBottom: SPACE.small },
  row: { paddingBottom: SPACE.small },
});
