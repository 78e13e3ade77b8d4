import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tappable, Txt } from '../../components/common';
import { useAccent } from '../../hooks/contexts';
import { colors, radius, size, space } from '../../theme';

const sections = ['leads', 'quotes', 'accounts', 'clients'] as const;
export type SalesSection = (typeof sections)[number];

interface SectionSwitchProps {
  value: SalesSection;
  onChange(section: SalesSection): void;
}

/** A segmented control for the title bar. */
export function SectionSwitch({ value, onChange }: SectionSwitchProps) {
  const { t } = useTranslation();
  const accent = useAccent();
  return (
    <View role="radiogroup" style={styles.group}>
      {sections.map(section => (
        <Tappable
          key={section}
          role="radio"
          aria-checked={section === value}
          onPress={() => onChange(section)}
          style={styles.target}
        >
          <View style={[styles.segment, section === value && styles.selected]}>
            <Txt
              variant="label"
              color={section === value ? accent.strong : colors.inverse}
              numberOfLines={1}
              adjustsFontSizeToFit
              center
            >
              {t(`sales.sections.${section}`)}
            </Txt>
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    maxWidth: size.formWidth,
    marginRight: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.translucent,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: size.touch, padding: space.xs },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radius.round },
  selected: { backgroundColor: colors.surface },
});
