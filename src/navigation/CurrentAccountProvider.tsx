import { useMemo, type ReactNode } from 'react';
import { CurrentAccountContext, useWorkspace } from '../hooks/contexts';
import { useRecord } from '../hooks/local';
import { useCurrentDay } from '../hooks/time';

/** Reads the user, the business and its date once, because almost every row needs them. */
export function CurrentAccountProvider({ children }: { children: ReactNode }) {
  const { account } = useWorkspace();
  const user = useRecord('users', account.user.id) ?? account.user;
  const business = useRecord('business', account.business.id) ?? account.business;
  const today = useCurrentDay(business.timeZone);
  const value = useMemo(() => ({ user, business, today }), [user, business, today]);
  return <CurrentAccountContext value={value}>{children}</CurrentAccountContext>;
}
