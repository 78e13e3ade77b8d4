import Locate from 'lucide-react-native/icons/locate';
import Navigation from 'lucide-react-native/icons/navigation';
import NavigationOff from 'lucide-react-native/icons/navigation-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useDevice } from '../../hooks/contexts';
import { useSharingStatus } from '../../hooks/locationSharing';
import { useGo } from '../../hooks/navigation';
import { useSyncState } from '../../hooks/sync';
import { radius, size, space, tones } from '../../theme';
import { Stack, Tappable, Txt } from '../common';

const APPEARANCE = {
  sharing: { icon: Navigation, tone: 'good', action: 'manage' },
  searching: { icon: Locate, tone: 'neutral', action: 'manage' },
  disabled: { icon: NavigationOff, tone: 'warning', action: 'turnOn' },
  denied: { icon: NavigationOff, tone: 'warning', action: 'settings' },
  unavailable: { icon: NavigationOff, tone: 'warning', action: 'settings' },
} as const;

/** Shows whether the position is being shared, and leads to where that can be changed. */
export function LocationSharingStatus({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const go = useGo();
  const { location } = useDevice();
  const status = useSharingStatus();
  const { online } = useSyncState();
  if (status === 'idle') {
    return null;
  }
  const { icon: Icon, tone, action } = APPEARANCE[status];
  const { strong, tint } = tones[tone];
  return (
    <Tappable
      onPress={action === 'settings' ? location.openSettings : () => go.navigate('LocationSharing')}
      style={[styles.row, { backgroundColor: tint }, style]}
    >
      <Icon size={size.icon} color={strong} />
      <Stack gap="none" grow>
        <Txt variant="strong" color={strong}>
          {t(`map.status.${status}.title`)}
        </Txt>
        <Txt variant="meta" color={strong}>
          {t(
            status === 'sharing' && !online ? 'map.sharingOffline' : `map.status.${status}.detail`,
          )}
        </Txt>
      </Stack>
      <Txt variant="strong" color={strong}>
        {t(`map.${action}`)}
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
});
