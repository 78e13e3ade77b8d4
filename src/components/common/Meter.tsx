import { StyleSheet, View } from 'react-native';
import { colors, meterColors, radius } from '../../theme';
import { Inline, Stack } from './Layout';
import { Txt } from './Txt';

interface MeterProps {
  label: string;
  /** The figures that the bar stands for, in words. */
  figures: string;
  used: number;
  /** 0 means that there is no budget. */
  budget: number;
  /** Overrides the budget colours, for progress towards a goal. */
  color?: string;
}

export function Meter({ label, figures, used, budget, color }: MeterProps) {
  const share = budget > 0 ? used / budget : 0;
  const level = share > 1 ? 'over' : share >= 0.8 ? 'near' : 'under';
  const percent = Math.round(Math.min(share, 1) * 100);
  return (
    <Stack gap="xs">
      <Inline wrap style={styles.labels}>
        <Txt variant="meta">{label}</Txt>
        <Txt variant="label" figures color={level === 'over' ? colors.danger : undefined}>
          {figures}
        </Txt>
      </Inline>
      {budget > 0 && (
        <View
          role="progressbar"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View
            style={[
              styles.fill,
              { width: `${percent}%`, backgroundColor: color ?? meterColors[level] },
            ]}
          />
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  labels: { justifyContent: 'space-between', rowGap: 0 },
  track: { height: 6, borderRadius: radius.round, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: radius.round },
});
