import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space, tones, type Tone } from '../../theme';
import { mapColors } from '../../theme/map';
import { Txt } from '../common';
import { MAX_CAPTION_WIDTH } from './captions';

const MAX_DOT_COUNT = 4;

interface MarkerFrameProps {
  caption?: string;
  tipColor: string;
  children: ReactNode;
}

function MarkerFrame({ caption, tipColor, children }: MarkerFrameProps) {
  return (
    <View style={styles.frame}>
      {!!caption && (
        <View style={styles.caption}>
          <Txt variant="caption" color={colors.text} numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {caption}
          </Txt>
        </View>
      )}
      <View style={[styles.tip, { backgroundColor: tipColor }]} />
      {children}
    </View>
  );
}

interface PinViewProps {
  icon: LucideIcon;
  tone: Tone;
  caption?: string;
  isSelected: boolean;
}

export function PinView({ icon: Icon, tone, caption, isSelected }: PinViewProps) {
  const backgroundColor = tones[tone].strong;
  return (
    <MarkerFrame caption={caption} tipColor={backgroundColor}>
      <View style={[styles.pin, isSelected && styles.selectedPin, { backgroundColor }]}>
        <Icon size={isSelected ? 24 : 18} color={colors.inverse} />
      </View>
    </MarkerFrame>
  );
}

interface ClusterViewProps {
  pinCount: number;
  pinTones: Tone[];
  caption?: string;
}

/** Shows the number of pins, over one dot for each colour among them. */
export function ClusterView({ pinCount, pinTones, caption }: ClusterViewProps) {
  return (
    <MarkerFrame caption={caption} tipColor={colors.brand}>
      <View style={styles.cluster}>
        <Txt
          variant={pinCount < 1000 ? 'section' : 'caption'}
          color={colors.brand}
          figures
          maxFontSizeMultiplier={1}
        >
          {pinCount}
        </Txt>
        <View style={styles.dots}>
          {pinTones.slice(0, MAX_DOT_COUNT).map(tone => (
            <View key={tone} style={[styles.dot, { backgroundColor: tones[tone].strong }]} />
          ))}
        </View>
      </View>
    </MarkerFrame>
  );
}

export function OwnPositionView() {
  return (
    <View style={styles.halo}>
      <View style={styles.ownPosition} />
    </View>
  );
}

const circle = {
  aspectRatio: 1,
  borderRadius: radius.round,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

// Markers have borders and no shadows, because Google Maps crops each bitmap to its view.
const styles = StyleSheet.create({
  frame: { minWidth: size.touch, alignItems: 'center', paddingBottom: space.sm },
  caption: {
    maxWidth: MAX_CAPTION_WIDTH,
    marginBottom: 2,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  tip: { position: 'absolute', bottom: 3, width: 14, height: 14, transform: [{ rotate: '45deg' }] },
  pin: { ...circle, width: 40, borderWidth: 2, borderColor: colors.surface },
  selectedPin: { width: 52 },
  cluster: {
    ...circle,
    width: 44,
    borderWidth: 2,
    borderColor: colors.brand,
    backgroundColor: colors.surface,
  },
  dots: { flexDirection: 'row', gap: 1, marginTop: -2, marginBottom: space.xs },
  dot: { ...circle, width: 6 },
  halo: { ...circle, width: 40, backgroundColor: mapColors.ownPositionHalo },
  ownPosition: {
    ...circle,
    width: 20,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: mapColors.ownPosition,
  },
});
