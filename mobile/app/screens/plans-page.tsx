import type { ReactNode } from 'react';
import { Paywall } from '@/components/billing/paywall';
import type { RouteProps } from '@/constants/routes';

export function PlansPage({ navigation }: RouteProps<'Plans'>): ReactNode {
  return <Paywall onPurchased={() => navigation.isFocused() && navigation.goBack()} />;
}
