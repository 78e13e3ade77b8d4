import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Blank } from '../components/common';
import { UnsupportedStorageFormat } from '../services/storageFormat';
import { colors } from '../theme';

/** Stands in for a screen that threw. The queue lives outside the screens, and goes on syncing. */
export function Mishap({ error, resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.page}>
      <Blank
        icon={TriangleAlert}
        title={t(
          error instanceof UnsupportedStorageFormat ? 'common.updateNeeded' : 'common.mishap',
        )}
        hint={t('common.mishapHint')}
        action={{ label: t('common.backToStart'), onPress: resetErrorBoundary }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});
