import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { explain } from '../../hooks/feedback';
import { Blank, Waiting } from './Blank';

interface QueryFallbackProps {
  query: UseQueryResult;
  errorTitle: string;
  /** Replaces the error's own explanation. */
  errorHint?: string | false;
}

/** The loading or error state of a server query that has no data to show. */
export function QueryFallback({ query, errorTitle, errorHint }: QueryFallbackProps) {
  const { t } = useTranslation();
  return query.error && !query.isFetching ? (
    <Blank
      icon={CloudOff}
      title={errorTitle}
      hint={errorHint || explain(query.error)}
      action={{ label: t('common.tryAgain'), onPress: query.refetch }}
    />
  ) : (
    <Waiting />
  );
}
