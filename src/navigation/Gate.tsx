import { useMemo } from 'react';
import type { Account, Backend } from '../api/api';
import type { Keychain } from '../device/device';
import { BackendContext, useAppDispatch, useAppSelector, useDevice } from '../hooks/contexts';
import { authScreens } from '../screens/auth';
import { readJson } from '../services/storedJson';
import { openWorkspace } from '../services/workspace';
import { ui, type UiState } from '../store/ui';
import { Opening } from './Opening';
import { ScreenStack } from './ScreenStack';
import { SignedIn } from './SignedIn';

export interface GateProps {
  connect(serverUrl: string, keychain: Keychain): Backend;
  /** The address that the app was built with. The sign-in screen can change it. */
  defaultServerUrl: string;
}

/** Shows sign-in, or the signed-in user's own workspace. */
export function Gate({ connect, defaultServerUrl }: GateProps) {
  const device = useDevice();
  const dispatch = useAppDispatch();
  const account = useAppSelector(state => state.session.account);
  const serverUrl = useAppSelector(state => state.session.serverUrl) ?? defaultServerUrl;
  const backend = useMemo(
    () => ({ ...connect(serverUrl, device.keychain), serverUrl }),
    [connect, serverUrl, device],
  );

  async function open(signedIn: Account) {
    const storage = device.openStorage(`jobwren-${signedIn.user.id}`);
    dispatch(ui.actions.loaded((await readJson<UiState>(storage, 'ui')) ?? {}));
    return openWorkspace(storage, device.fileSystem, backend.api, signedIn);
  }

  return (
    <BackendContext value={backend}>
      {account ? (
        <Opening key={account.user.id} open={() => open(account)}>
          {workspace => <SignedIn workspace={workspace} />}
        </Opening>
      ) : (
        <ScreenStack screens={authScreens} />
      )}
    </BackendContext>
  );
}
