import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '../../theme';
import { Txt } from './Txt';

export interface PillProps {
  label: string;
  tone?: Tone;
  numberOfLines?: number;
}

export function Pill({ label, tone = 'neutral', numberOfLines }: PillProps) {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
      <Txt variant="caption" color={tones[tone].strong} numberOfLines={numberOfLines}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    borderRadius: radius.round,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
  },
});
