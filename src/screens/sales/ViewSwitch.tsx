import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../../components/common';
import { useAccent } from '../../hooks/contexts';
import { colors, radius, size } from '../../theme';

const viewOptions = [
  { view: 'list', Icon: List },
  { view: 'pipeline', Icon: SquareKanban },
  { view: 'map', Icon: MapIcon },
] as const;

export type LeadView = (typeof viewOptions)[number]['view'];

export function ViewSwitch({
  value,
  onChange,
}: {
  value: LeadView;
  onChange(view: LeadView): void;
}) {
  const { t } = useTranslation();
  const accent = useAccent();
  return (
    <View role="radiogroup" style={styles.group}>
      {viewOptions.map(({ view, Icon }) => (
        <Tappable
          key={view}
          role="radio"
          aria-label={t(`sales.views.${view}`)}
          aria-checked={view === value}
          onPress={() => onChange(view)}
          style={[styles.option, view === value && { backgroundColor: accent.strong }]}
        >
          <Icon size={size.icon} color={view === value ? colors.inverse : colors.body} />
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.sunken },
  option: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
