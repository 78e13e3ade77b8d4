import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ConfirmProvider } from '../components/common/Confirm';
import {
  LocationConsentPrompt,
  LocationSharingProvider,
} from '../components/map/LocationSharingProvider';
import { useMe } from '../hooks/business';
import { AccentContext, useAppStore, useDevice, WorkspaceContext } from '../hooks/contexts';
import { flash, flashNotStored } from '../hooks/feedback';
import { rereadLocal } from '../hooks/local';
import { i18n } from '../i18n';
import { eraseSyncedData } from '../services/eraseData';
import type { Workspace } from '../services/workspace';
import { session } from '../store/session';
import { keepSlice } from '../store/store';
import { accents } from '../theme';
import { CurrentAccountProvider } from './CurrentAccountProvider';
import { PushListener } from './PushListener';
import { signedInScreens } from './screens';
import { ScreenScope } from './ScreenScope';
import { ScreenStack } from './ScreenStack';

// Our own calls find out whether the server can be reached, and the screen offers the retry.
const defaultOptions = { queries: { networkMode: 'always', retry: false } } as const;

// With the default timer, a screen that comes back into view would show one outdated frame.
notifyManager.setScheduler(queueMicrotask);

function ScreensOfRole() {
  const { role } = useMe();
  return (
    <AccentContext value={accents[role]}>
      <ConfirmProvider>
        <ScreenStack key={role} screens={signedInScreens} Scope={ScreenScope}>
          <PushListener />
          <LocationConsentPrompt />
        </ScreenStack>
      </ConfirmProvider>
    </AccentContext>
  );
}

/** One user's screens, with their workspace syncing behind them. */
export function SignedIn({ workspace }: { workspace: Workspace }) {
  const store = useAppStore();
  const { connectivity, sharing } = useDevice();
  const [client] = useState(() => new QueryClient({ defaultOptions }));

  useEffect(() => {
    const { replica, exchange, syncer, fileTransfers, storage, priceDownloader } = workspace;
    const stops = [
      replica.changed.subscribe(kinds => rereadLocal(client, kinds)),
      exchange.refused.subscribe(({ detail }) =>
        flash(i18n.t('more.refusedFlash', { detail }), 'danger'),
      ),
      fileTransfers.uploader.refused.subscribe(({ detail }) =>
        flash(i18n.t('files.refusedFlash', { detail }), 'danger'),
      ),
      syncer.sessionEnded.subscribe(async ({ isDeactivated }) => {
        store.dispatch(session.actions.expired());
        // A session also ends in a server restore, when the phone may hold the only copy of a file.
        if (isDeactivated) {
          await eraseSyncedData(workspace, sharing);
        }
      }),
      keepSlice(store, 'ui', storage, flashNotStored),
      () => syncer.stop(),
      () => fileTransfers.stop(),
      () => priceDownloader.stop(),
    ];
    syncer.start(connectivity);
    fileTransfers.start(connectivity, syncer);
    priceDownloader.start(connectivity);
    return () => stops.forEach(stop => stop());
  }, [workspace, client, connectivity, sharing, store]);

  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={client}>
        <CurrentAccountProvider>
          <LocationSharingProvider>
            <ScreensOfRole />
          </LocationSharingProvider>
        </CurrentAccountProvider>
      </QueryClientProvider>
    </WorkspaceContext>
  );
}
