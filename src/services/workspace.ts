import type { Account, Api } from '../api/api';
import type { Storage } from '../device/device';
import type { FileSystem } from '../device/files';
import { Exchange } from './exchange';
import { openFileServices } from './files';
import { UploadQueue } from './files/uploadQueue';
import { LocalCopy } from './localCopy';
import { Outbox } from './outbox';
import { EditionDownloader } from './prices/editionDownloader';
import { EditionStore } from './prices/editionStore';
import { Replica } from './replica';
import { openStorageMetadata } from './storageFormat';
import { Syncer } from './syncer';

/** Opens one user's copy and queue on this phone. It needs no network. */
export async function openWorkspace(
  storage: Storage,
  fileSystem: FileSystem,
  api: Api,
  { user, business }: Account,
  now = () => Date.now(),
) {
  const { deviceId } = await openStorageMetadata(storage);
  const phone = { user, deviceId, now };
  const copy = new LocalCopy(storage);
  const outbox = new Outbox(storage);
  const uploadQueue = new UploadQueue(storage);
  const priceEditions = new EditionStore(storage);
  await Promise.all([copy.open(), outbox.open(now()), uploadQueue.open(), priceEditions.open()]);
  if (!copy.mark) {
    await copy.add([
      { kind: 'users', id: user.id, row: user },
      { kind: 'business', id: business.id, row: business },
    ]);
  }
  const replica = new Replica(copy, outbox, uploadQueue, phone);
  await replica.open();
  const priceDownloader = new EditionDownloader(api, priceEditions, copy, replica, user.id);
  const fileServices = await openFileServices({
    api,
    phone,
    fileSystem,
    copy,
    outbox,
    replica,
    uploadQueue,
  });
  const exchange = new Exchange(api, copy, outbox, replica, phone, fileServices.queueLostFiles);
  const syncer = new Syncer(exchange, copy, outbox, uploadQueue);
  return {
    account: { user, business },
    deviceId: phone.deviceId,
    api,
    storage,
    copy,
    outbox,
    replica,
    exchange,
    syncer,
    ...fileServices,
    priceEditions,
    priceDownloader,
  };
}

export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;
