import type { Schoolwork } from '@leeway/core/work/schoolwork';
import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useDeferredValue } from 'react';
import { useStore } from 'zustand';
import type { Planner } from '@/lib/planner';

export const PlannerContext = createContext<Planner | undefined>(undefined);

export function usePlanner(): Planner {
  const planner = use(PlannerContext);
  if (!planner) throw new Error('No student is signed in');
  return planner;
}

/** The student's work. Screens that are out of sight catch up after the one in sight has painted. */
export function useWork(): Schoolwork {
  const work = useStore(usePlanner().replica.state, (state) => state.work);
  const deferred = useDeferredValue(work);
  return useIsFocused() ? work : deferred;
}

/** False for the moment after start-up in which older records are still being read. */
export const useHistoryRead = (): boolean =>
  useStore(usePlanner().replica.state, (state) => state.complete);
