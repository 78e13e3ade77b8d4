import { StackActions } from '@react-navigation/native';
import type { Kind } from '@jobwren/domain/records/collections';
import { useGo, type Routes } from './navigation';

const screenOf: Partial<Record<Kind, keyof Routes>> = {
  users: 'StaffMember',
  accounts: 'Account',
  leads: 'Lead',
  clients: 'Client',
  quotes: 'Quote',
  jobs: 'Job',
  tasks: 'Task',
  repeatJobs: 'Repeat',
  purchaseOrders: 'PurchaseOrder',
  invoices: 'Invoice',
};

export const openableKinds = Object.keys(screenOf) as Kind[];

/** Opens the screen of a record whose kind is known only at run time. */
export function useOpenRecord() {
  const go = useGo();
  return (kind: Kind, id: string) =>
    screenOf[kind] && go.dispatch(StackActions.push(screenOf[kind], { id }));
}
