import { useEffect, useEffectEvent } from 'react';
import type { PushMessage } from '../device/pushGateway';
import { useDevice, useWorkspace } from '../hooks/contexts';
import { flashFailure } from '../hooks/feedback';
import { useOpenRecord } from '../hooks/openRecord';

/** Registers with the build's push gateway, if it has one, and opens the record of a tapped message. */
export function PushListener() {
  const { createPushGateway } = useDevice();
  const { account, deviceId, replica } = useWorkspace();
  const openRecord = useOpenRecord();
  const openTarget = useEffectEvent(({ target }: PushMessage) =>
    openRecord(target.kind, target.id),
  );

  useEffect(() => {
    const gateway = createPushGateway?.({ userId: account.user.id, records: replica.view });
    gateway?.register(deviceId).catch(flashFailure);
    return gateway?.onMessage(message => openTarget(message));
  }, [createPushGateway, account, deviceId, replica]);

  return null;
}
