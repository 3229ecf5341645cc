import type { FamilyReply, TonightReply } from '@leeway/core/api/contract';
import { useEffect, useState } from 'react';
import { useAccount } from '@/contexts/account-context';
import type { Backend } from '@/lib/api/backend';
import { failureLine } from '@/lib/format/failure-line';
import { minuteClock } from '@/lib/minute-clock';
import { refreshAccount } from '@/lib/session/session';

interface FamilyNews {
  /** Null until the parent has bought Family. */
  family: FamilyReply | null;
  tonight: Map<string, TonightReply>;
}

export interface FamilyFeed {
  /** The last that was loaded. It stays on screen when a later load fails. */
  news?: FamilyNews;
  failure?: string;
  reload(): void;
}

async function loadNews(backend: Backend): Promise<FamilyNews> {
  const account = await backend.account();
  refreshAccount(account);
  const family = account.familyId ? await backend.family() : null;
  const tonight = new Map<string, TonightReply>();
  if (family && account.plan === 'family') {
    await Promise.all(
      family.students.map(async ({ id }) => tonight.set(id, await backend.tonight(family.id, id))),
    );
  }
  return { family, tonight };
}

/** A parent's family and each student's evening, kept current by the live channel and the clock. */
export function useFamilyFeed(): FamilyFeed {
  const { backend } = useAccount();
  const [feed, setFeed] = useState<Omit<FamilyFeed, 'reload'>>({});
  const [reloads, setReloads] = useState(0);

  useEffect(() => {
    const reload = (): void => setReloads((count) => count + 1);
    const stops = [backend.listen(reload), minuteClock.subscribe(reload)];
    return () => stops.forEach((stop) => stop());
  }, [backend]);

  useEffect(() => {
    let current = true;
    loadNews(backend).then(
      (news) => current && setFeed({ news }),
      (error: unknown) => current && setFeed(({ news }) => ({ news, failure: failureLine(error) })),
    );
    return () => {
      current = false;
    };
  }, [backend, reloads]);

  return { ...feed, reload: () => setReloads((count) => count + 1) };
}
