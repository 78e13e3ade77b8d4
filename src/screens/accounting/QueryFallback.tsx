import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Blank, Waiting } from '../../components/common';
import { explain } from '../../hooks/feedback';

/** The loading or error state of a server query that has no data. */
export function QueryFallback({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation();
  return query.error && !query.isFetching ? (
    <Blank
      icon={CloudOff}
      title={t('accounting.failed')}
      hint={explain(query.error)}
      action={{ label: t('common.tryAgain'), onPress: query.refetch }}
    />
  ) : (
    <Waiting />
  );
}
