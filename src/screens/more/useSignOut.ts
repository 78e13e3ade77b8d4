import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/common';
import { useAppDispatch, useBackend, useDevice, useWorkspace } from '../../hooks/contexts';
import { eraseSyncedData } from '../../services/eraseData';
import { session } from '../../store/session';

/** Asks first. The business's records leave the phone; the user's own unsent work stays. */
export function useSignOut() {
  const { t } = useTranslation();
  const [confirm, dispatch] = [useConfirm(), useAppDispatch()];
  const { auth } = useBackend();
  const { sharing } = useDevice();
  const workspace = useWorkspace();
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
      await Promise.all([eraseSyncedData(workspace, sharing), auth.signOut()]).finally(() =>
        dispatch(session.actions.signedOut()),
      );
    }
  };
}
