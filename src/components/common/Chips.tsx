import { ScrollView, StyleSheet, View } from 'react-native';
import { useAccent } from '../../hooks/contexts';
import { colors, radius, size, space } from '../../theme';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
}

interface ChipsProps<Value extends string> {
  options: Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): unknown;
  /** Runs over several lines, where it would otherwise scroll sideways. */
  wrap?: boolean;
}

/** One choice out of a few, all in view. */
export function Chips<Value extends string>({ options, value, onChange, wrap }: ChipsProps<Value>) {
  const { strong } = useAccent();
  const chips = (
    <View role="radiogroup" style={[styles.row, wrap && styles.wrap]}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, chosen && { backgroundColor: strong, borderColor: strong }]}>
              <Txt variant="label" color={chosen ? colors.inverse : colors.body}>
                {option.label}
              </Txt>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
  return wrap ? (
    chips
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  target: {
    minHeight: size.touch,
    minWidth: size.touch,
    paddingVertical: space.xs,
    justifyContent: 'center',
  },
  chip: {
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
