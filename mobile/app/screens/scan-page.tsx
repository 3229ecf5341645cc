import type { SyllabusItem } from '@leeway/core/api/contract';
import { type ReactNode, useState } from 'react';
import { PageGatherer } from '@/components/scan/page-gatherer';
import { ScanReview } from '@/components/scan/scan-review';
import { useWork } from '@/contexts/planner-context';
import { useNow } from '@/hooks/use-now';

export function ScanPage(): ReactNode {
  const [found, setFound] = useState<SyllabusItem[]>();
  const today = useWork().zone.dayOf(useNow());
  return found ? <ScanReview found={found} /> : <PageGatherer today={today} onFound={setFound} />;
}
