import { type Gradebook, readGradebook } from '@leeway/core/grades/gradebook';
import { useWork } from '@/contexts/planner-context';

export function useGradebook(whatIf?: Parameters<typeof readGradebook>[2]): Gradebook {
  const { ledger, subjects } = useWork();
  return readGradebook(ledger, subjects, whatIf);
}
