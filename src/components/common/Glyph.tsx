import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useAccent } from '../../hooks/contexts';
import { radius, size, tones, type Tone } from '../../theme';
import { Txt } from './Txt';

/** An icon on a tinted tile. It has the role's colour unless it is given a tone. */
export function Glyph({ icon: Icon, tone }: { icon: LucideIcon; tone?: Tone }) {
  const accent = useAccent();
  const { strong, tint } = tone ? tones[tone] : accent;
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: tint }]}>
      <Icon size={size.icon} color={strong} />
    </View>
  );
}

export function Initials({ name }: { name: string }) {
  const { strong, tint } = useAccent();
  const letters = name.split(/\s+/, 2).map(([first]) => first);
  return (
    <View aria-hidden style={[styles.tile, styles.round, { backgroundColor: tint }]}>
      <Txt variant="strong" color={strong} maxFontSizeMultiplier={1}>
        {letters.join('').toUpperCase()}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: radius.round },
});
