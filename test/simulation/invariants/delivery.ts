import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { countBy } from 'es-toolkit';
import { ORIGINAL_NAME } from '../../../server/files/storage';
import { indexById } from './compare';

/** Each added file is on the server with its exact content, still on its phone, or deleted. */
export function* checkFilesStored({ snapshot, journal, phones, cluster }) {
  const [files, deletions] = [indexById(snapshot.files), indexById(snapshot.deletions)];
  const queuedFiles = indexById(
    phones.flatMap(phone => phone.uploadQueue.entries).map(({ file }) => file),
  );
  for (const [id, content] of journal.fileContents) {
    if (files.has(id)) {
      const path = join(cluster.environment.FILES_DIR, files.get(id).path, ORIGINAL_NAME);
      if (!existsSync(path) || !readFileSync(path).equals(content)) {
        yield `file ${id} does not have the content that was added`;
      }
      if (journal.deletedFileIds.has(id)) {
        yield `file ${id} exists although its user deleted it`;
      }
    } else if (!queuedFiles.has(id) && !deletions.has(id) && !journal.deletedFileIds.has(id)) {
      yield `file ${id} is lost`;
    }
  }
}

/**
 * A sent mail arrived once, and a failed one never. SMTP has no transactions, so a mail whose job
 * was interrupted by a fault may have arrived once more.
 */
export function* checkMailsSentOnce({ snapshot, journal, cluster }) {
  const arrivalCounts = countBy(
    cluster.mailbox.received,
    mail => mail.messageId.match(/<(.*)@/)[1],
  );
  for (const { id, kind, status } of snapshot.mails) {
    const arrivalCount = arrivalCounts[id] ?? 0;
    const minCount = status === 'sent' ? 1 : 0;
    const maxCount = (status === 'failed' ? 0 : 1) + (journal.interruptedJobIds.has(id) ? 1 : 0);
    if (status === 'queued' || arrivalCount < minCount || arrivalCount > maxCount) {
      yield `${kind} mail ${id} has status ${status} and arrived ${arrivalCount} times`;
    }
  }
  for (const { id, mailStatus, deferredMail } of [
    ...snapshot.quotes,
    ...snapshot.invoices,
    ...snapshot.purchaseOrders,
  ]) {
    if (mailStatus === 'queued' && !deferredMail) {
      yield `document ${id} is shown as sending, but has no queued mail`;
    }
  }
}
