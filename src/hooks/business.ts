import { sortBy } from 'es-toolkit';
import { formatsFor } from '@jobwren/domain/text/format';
import { useWorkspace } from './contexts';
import { useLocal, useRecord } from './local';

export function useMe() {
  const { user } = useWorkspace().account;
  return useRecord('users', user.id) ?? user;
}

/** Whether the user sees sales and money. */
export const useIsOffice = () => useMe().role !== 'field';

export function useBusiness() {
  const { business } = useWorkspace().account;
  return useRecord('business', business.id) ?? business;
}

export const useFormats = () => formatsFor(useBusiness());

export const useStaff = () =>
  useLocal(['staff'], records =>
    sortBy(records.list('users'), [user => !user.active, user => user.name.toLowerCase()]),
  );

/** Gives the names of staff, as one line. */
export function useNames() {
  const staff = useStaff();
  return (...ids: string[]) =>
    staff
      .filter(user => ids.includes(user.id))
      .map(user => user.name)
      .join(', ');
}
