import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import { findCoordinates } from '@jobwren/domain/location/coordinates';
import type { Row } from '@jobwren/domain/records/collections';
import { useAccent } from '../../hooks/contexts';
import { colors, radius, space } from '../../theme';
import { dotted, Pill, Tappable } from '../common';
import { FileThumbnail } from './FileThumbnail';
import { getUploadPill } from './uploadPill';

interface PhotoTileProps {
  file: Row<'files'>;
  /** If set, the tile is a checkbox. */
  selected?: boolean;
  disabled?: boolean;
  onPress(): unknown;
}

const BADGE_ICON_SIZE = 14;

export function PhotoTile({ file, selected, disabled, onPress }: PhotoTileProps) {
  const accent = useAccent();
  const pill = getUploadPill(file);
  const isCheckbox = selected !== undefined;
  return (
    <Tappable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={selected}
      aria-label={dotted(file.name, pill?.label)}
      disabled={disabled}
      onPress={onPress}
    >
      <FileThumbnail file={file} />
      {isCheckbox && (
        <View
          style={[styles.badge, styles.checkbox, selected && { backgroundColor: accent.strong }]}
        >
          {selected && <Check size={BADGE_ICON_SIZE} strokeWidth={3} color={colors.inverse} />}
        </View>
      )}
      {!isCheckbox && findCoordinates(file) && (
        <View style={styles.badge}>
          <MapPin size={BADGE_ICON_SIZE} color={colors.inverse} />
        </View>
      )}
      {pill && (
        <View style={styles.pill}>
          <Pill {...pill} />
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    width: space.xl,
    height: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
  checkbox: { borderWidth: 2, borderColor: colors.inverse },
  pill: {
    position: 'absolute',
    left: space.xs,
    right: space.xs,
    bottom: space.xs,
    alignItems: 'flex-start',
  },
});
