import type { FamilyReply } from '@leeway/core/api/contract';
import { LIMITS } from '@leeway/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedStatus } from '@/components/family/feed-status';
import { AccountMenu } from '@/components/settings/account-menu';
import { Button } from '@/components/ui/button';
import { FigureCard } from '@/components/ui/figure-card';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { Page } from '@/components/ui/page';
import { RequestProgress } from '@/components/ui/waiting';
import { useAccount } from '@/contexts/account-context';
import { useFamilyFeed } from '@/hooks/use-family-feed';
import { useRequest } from '@/hooks/use-request';
import { confirmLoss } from '@/lib/platform/confirm';

function Members({ family, onChanged }: { family: FamilyReply; onChanged: () => void }): ReactNode {
  const { t } = useTranslation();
  const { backend } = useAccount();
  const request = useRequest();
  const remove = async (id: string, name: string): Promise<void> => {
    if (
      await confirmLoss(
        t('parent.removeQuestion', { name }),
        t('parent.removeDetail'),
        t('parent.remove'),
      )
    ) {
      request.run(() => backend.removeStudent(family.id, id).then(onChanged));
    }
  };
  return (
    <>
      <FigureCard
        figures={[{ label: t('parent.inviteCode'), value: family.joinCode }]}
        note={t('parent.inviteHint')}
      />
      <MenuGroup
        title={t('parent.seats', { count: family.students.length, limit: LIMITS.familySeats })}
      >
        {family.students.length === 0 && <MenuRow label={t('parent.nobodyYet')} />}
        {family.students.map((student) => {
          const name = student.name || t('parent.student');
          return (
            <MenuRow
              key={student.id}
              icon="person-outline"
              label={name}
              trailing={
                <Button
                  look="plain"
                  label={t('parent.remove')}
                  spoken={t('parent.removeNamed', { name })}
                  onPress={() => remove(student.id, name)}
                />
              }
            />
          );
        })}
      </MenuGroup>
      <RequestProgress request={request} />
    </>
  );
}

export function ManageFamilyPage(): ReactNode {
  const { t } = useTranslation();
  const feed = useFamilyFeed();
  return (
    <Page leave="back" title={t('parent.manage')}>
      <FeedStatus feed={feed} />
      {feed.news?.family && <Members family={feed.news.family} onChanged={feed.reload} />}
      <AccountMenu />
    </Page>
  );
}
