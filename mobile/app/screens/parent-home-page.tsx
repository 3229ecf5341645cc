import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedStatus } from '@/components/family/feed-status';
import { StudentEvening } from '@/components/family/student-evening';
import { Button, RoundButton } from '@/components/ui/button';
import { PickOne } from '@/components/ui/chips';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import type { RouteProps } from '@/constants/routes';
import { useFamilyFeed } from '@/hooks/use-family-feed';
import { longDate } from '@/lib/format/when';

export function ParentHomePage({ navigation }: RouteProps<'ParentHome'>): ReactNode {
  const { t } = useTranslation();
  const feed = useFamilyFeed();
  const [pickedId, setPickedId] = useState<string>();
  const students = feed.news?.family?.students;
  const student = students?.find(({ id }) => id === pickedId) ?? students?.[0];
  const tonight = student && feed.news?.tonight.get(student.id);
  const manage = (): void => navigation.navigate('ManageFamily');
  return (
    <Page
      wide
      title={t('parent.title')}
      subtitle={tonight && longDate(tonight.today)}
      actions={
        <RoundButton
          look="outlined"
          icon="settings-outline"
          label={t('parent.manage')}
          onPress={manage}
        />
      }
    >
      <FeedStatus feed={feed} />
      {students?.length === 0 && (
        <Notice text={t('parent.noStudents')}>
          <Button look="filled" label={t('parent.invite')} onPress={manage} />
        </Notice>
      )}
      {students && tonight && (
        <>
          <PickOne
            quietLabel
            label={t('parent.student')}
            choices={students.map(({ id, name }) => ({
              value: id,
              label: name || t('parent.student'),
            }))}
            value={student.id}
            onChange={setPickedId}
          />
          <StudentEvening tonight={tonight} />
        </>
      )}
    </Page>
  );
}
