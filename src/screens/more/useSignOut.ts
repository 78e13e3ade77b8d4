import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/common';
import { useAppDispatch, useBackend, useDevice, useWorkspace } from '../../hooks/contexts';
import { useLocationTracker } from '../../hooks/locationSharing';
import { eraseSyncedData } from '../../services/eraseData';
import { session } from '../../store/session';

/** Asks first. The business's records leave the phone; the user's own unsent work stays. */
export function useSignOut() {
  const { t } = useTranslation();
  const [confirm, dispatch] = [useConfirm(), useAppDispatch()];
  const { auth } = useBackend();
  const { sharing } = useDevice();
  const workspace = useWorkspace();
  const locationTracker = useLocationTracker();
  return async () => {
    const count = workspace.syncer.state.unsent + workspace.syncer.state.refused;
    const text = count > 0 ? t('more.signOutUnsent', { count }) : t('more.signOutText');
    if (
      await confirm({
        title: t('more.signOutTitle'),
        text,
        yes: t('more.signOut'),
        destructive: count > 0,
      })
    ) {
      // First, because removing the position from the team map needs the session.
      locationTracker.setConsent(false);
      await Promise.all([eraseSyncedData(workspace, sharing), auth.signOut()]).finally(() =>
        dispatch(session.actions.signedOut()),
      );
    }
  };
}
