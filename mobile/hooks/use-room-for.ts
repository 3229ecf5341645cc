import { useAccount } from '@/contexts/account-context';
import { usePlanner } from '@/contexts/planner-context';
import { useNavigator } from './use-navigator';

/** Whether this many more assignments may be active. If not, the sheet that says why opens. */
export function useRoomFor(): (added: number) => boolean {
  const { replica } = usePlanner();
  const { allowance } = useAccount();
  const navigator = useNavigator();
  return (added) => {
    const { active } = replica.state.getState().work;
    if (added <= 0 || active.length + added <= allowance.activeAssignments) return true;
    navigator.navigate('Upgrade');
    return false;
  };
}
