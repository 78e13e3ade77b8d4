import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, StyleSheet } from 'react-native';
import { useAccent } from '../../hooks/contexts';
import { colors, size, space } from '../../theme';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface TabBarProps<Value extends string> {
  /** A `count` of 0 is not shown. */
  tabs: { value: Value; label: string; icon: LucideIcon; count?: number }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** Switches between the sections of one record. It scrolls sideways when large text overflows it. */
export function TabBar<Value extends string>({ tabs, value, onChange }: TabBarProps<Value>) {
  const { strong } = useAccent();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {tabs.map(({ value: tabValue, label, icon: Icon, count }) => {
        const isSelected = tabValue === value;
        const color = isSelected ? strong : colors.quiet;
        return (
          <Tappable
            key={tabValue}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(tabValue)}
            style={[styles.tab, isSelected && { borderBottomColor: strong }]}
          >
            <Icon size={size.icon} color={color} />
            <Txt variant="caption" color={color}>
              {count ? `${label} ${count}` : label}
            </Txt>
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minWidth: size.touch,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.border,
  },
});
