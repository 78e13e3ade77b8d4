import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGo } from '../../hooks/navigation';
import { useSyncState } from '../../hooks/sync';
import { size, space } from '../../theme';
import { dotted } from './ItemRow';
import { Pill } from './Pill';
import { Tappable } from './Tappable';

/** Says nothing while all is sent. */
export function SyncPill() {
  const { t } = useTranslation();
  const go = useGo();
  const { online, unsent, refused } = useSyncState();
  const label =
    refused > 0
      ? t('common.needsAttention')
      : dotted(!online && t('common.offline'), unsent > 0 && t('common.unsent', { count: unsent }));
  return label ? (
    <Tappable onPress={() => go.navigate('Sync')} style={styles.target}>
      <Pill label={label} tone={refused > 0 ? 'danger' : online ? 'neutral' : 'warning'} />
    </Tappable>
  ) : null;
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch target from making the bar taller.
  target: {
    minHeight: size.touch,
    marginVertical: -space.md,
    maxWidth: '40%',
    justifyContent: 'center',
  },
});
