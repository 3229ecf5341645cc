import type { Account } from '@leeway/core/api/contract';
import { createContext, type ReactNode, use } from 'react';
import type { Backend } from '@/lib/api/backend';
import { type Allowance, allowanceOf } from '@/lib/billing/allowance';
import { type Billing, localBilling } from '@/lib/billing/billing';
import { BILLING_OUTCOME } from '@/lib/build-settings';
import { refreshAccount } from '@/lib/session/session';

interface SignedIn {
  account: Account;
  backend: Backend;
  billing: Billing;
  allowance: Allowance;
}

const AccountContext = createContext<SignedIn | undefined>(undefined);

export function AccountProvider({
  account,
  backend,
  children,
}: Pick<SignedIn, 'account' | 'backend'> & { children: ReactNode }): ReactNode {
  const billing = localBilling({
    account,
    backend,
    onAccount: refreshAccount,
    outcome: BILLING_OUTCOME,
  });
  return (
    <AccountContext value={{ account, backend, billing, allowance: allowanceOf(billing) }}>
      {children}
    </AccountContext>
  );
}

export function useAccount(): SignedIn {
  const signedIn = use(AccountContext);
  if (!signedIn) throw new Error('Nobody is signed in');
  return signedIn;
}
