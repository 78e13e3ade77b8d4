import { useQuery } from '@tanstack/react-query';
import { upperFirst } from 'es-toolkit';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { nameOf } from '@jobwren/domain/operations/context';
import type { Kind, Ref, Row } from '@jobwren/domain/records/collections';
import { useWorkspace } from '../../hooks/contexts';
import { useRecord } from '../../hooks/local';
import { Blank } from './Blank';
import { Page } from './Page';
import { QueryFallback } from './QueryFallback';

function Older({ kind, id }: Ref) {
  const { t } = useTranslation();
  const { exchange } = useWorkspace();
  const query = useQuery({
    queryKey: ['older', kind, id],
    queryFn: () => exchange.fetchOlder({ kind, id }).then(() => id),
    gcTime: 0,
  });
  return <QueryFallback query={query} errorTitle={t('common.notOnPhone')} />;
}

/** Draws a record's screen. One from outside the working set is fetched first, with its family. */
export function WithRecord<K extends Kind>({
  kind,
  id,
  children,
}: Ref<K> & { children(record: Row<K>): ReactNode }) {
  const { t } = useTranslation();
  const record = useRecord(kind, id);
  const [seenId, setSeenId] = useState<string>();
  if (record && seenId !== id) {
    setSeenId(id);
  }
  return record ? (
    children(record)
  ) : (
    <Page title={upperFirst(nameOf(kind).thing)}>
      {seenId === id ? (
        <Blank icon={SearchX} title={t('common.gone')} hint={t('common.goneHint')} />
      ) : (
        <Older kind={kind} id={id} />
      )}
    </Page>
  );
}
