import type { Printable } from '@jobwren/domain/documents/paper';
import { inOrder } from '@jobwren/domain/records/order';
import type { Source } from '@jobwren/domain/records/source';
import { useDevice, useWorkspace } from './contexts';
import { useLocal } from './local';

export const useLines = (parentId: string) =>
  useLocal(['lines', parentId], records => inOrder(records.list('lineItems', { parentId })));

/** Prints a document from the phone's own records, then shares the PDF or opens it. */
export function useSharePdf(method: 'share' | 'open' = 'share') {
  const { printer, sharing } = useDevice();
  const { replica } = useWorkspace();
  return async (documentOf: (records: Source, id: string) => Promise<Printable>, id: string) => {
    const { fileName, html } = await documentOf(replica.view, id);
    await sharing[method]({ fileName, mime: 'application/pdf', uri: await printer.toPdf(html) });
  };
}
