import Images from 'lucide-react-native/icons/images';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Package from 'lucide-react-native/icons/package';
import Receipt from 'lucide-react-native/icons/receipt';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Tappable, Txt } from '../../components/common';
import { useIsOffice } from '../../hooks/business';
import { useAccent } from '../../hooks/contexts';
import { colors, size, space } from '../../theme';

const tabs = [
  { name: 'tasks', icon: ListChecks, isOfficeOnly: false },
  { name: 'work', icon: NotebookPen, isOfficeOnly: false },
  { name: 'materials', icon: Package, isOfficeOnly: false },
  { name: 'files', icon: Images, isOfficeOnly: false },
  { name: 'orders', icon: Truck, isOfficeOnly: true },
  { name: 'invoices', icon: Receipt, isOfficeOnly: true },
] as const;

export type JobTab = (typeof tabs)[number]['name'];

/** All six tabs fit a phone's width. The bar scrolls on very narrow screens or with large text. */
export function JobTabBar({ value, onChange }: { value: JobTab; onChange(tab: JobTab): void }) {
  const { t } = useTranslation();
  const isOffice = useIsOffice();
  const { strong } = useAccent();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {tabs
        .filter(tab => isOffice || !tab.isOfficeOnly)
        .map(({ name, icon: Icon }) => {
          const isSelected = name === value;
          const color = isSelected ? strong : colors.quiet;
          return (
            <Tappable
              key={name}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(name)}
              style={[styles.tab, isSelected && { borderBottomColor: strong }]}
            >
              <Icon size={size.icon} color={color} />
              <Txt variant="caption" color={color}>
                {t(`jobs.tabs.${name}`)}
              </Txt>
            </Tappable>
          );
        })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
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
