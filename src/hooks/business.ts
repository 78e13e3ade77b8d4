import { sortBy } from 'es-toolkit';
import { formatsFor } from '@jobwren/domain/text/format';
import { CurrentAccountContext, useProvided } from './contexts';
import { useLocal } from './local';

export const useMe = () => useProvided(CurrentAccountContext).user;

/** Whether the user sees sales and money. */
export const useIsOffice = () => useMe().role !== 'field';

export const useBusiness = () => useProvided(CurrentAccountContext).business;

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
