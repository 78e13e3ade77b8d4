import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ArchiveResult } from '../../hooks/archivedRecords';
import { space } from '../../theme';
import { ActionButton } from './ActionButton';
import { Banner } from './Banner';
import { Txt } from './Txt';

/** Ends a list that includes rows from `useArchivedRecords`. */
export function ArchiveFooter({ archive }: { archive: Omit<ArchiveResult, 'rows'> }) {
  const { t } = useTranslation();
  switch (archive.status) {
    case 'partial':
      return <ActionButton look="plain" label={t('common.showOlder')} onPress={archive.loadMore} />;
    case 'offline':
      return (
        <Txt variant="meta" center style={styles.note}>
          {t('common.olderNeedsConnection')}
        </Txt>
      );
    case 'failed':
      return (
        <Banner
          tone="warning"
          text={t('common.olderFailed')}
          action={{ label: t('common.retry'), onPress: archive.loadMore }}
        />
      );
    default:
      return null;
  }
}

const styles = StyleSheet.create({ note: { padding: space.md } });
