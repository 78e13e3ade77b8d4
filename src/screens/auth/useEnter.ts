import type { Account, Auth } from '../../api/api';
import { useAppDispatch, useBackend } from '../../hooks/contexts';
import { session } from '../../store/session';

/** Runs one of the ways in, and opens the app for whoever it proves. */
export function useEnter() {
  const { auth } = useBackend();
  const dispatch = useAppDispatch();
  return async (wayIn: (auth: Auth) => Promise<Account>) =>
    dispatch(session.actions.signedIn(await wayIn(auth)));
}
