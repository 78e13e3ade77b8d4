import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Inline, Stack, Txt } from '../../../components/common';
import { useIsOffice } from '../../../hooks/business';
import { colors, space, tones } from '../../../theme';

export function GanttLegend() {
  const { t } = useTranslation();
  const isOffice = useIsOffice();
  const entries = [
    { label: t('schedule.booked'), style: styles.booked },
    { label: t('schedule.suggested'), style: styles.suggested },
    { label: t('schedule.worked'), style: styles.worked },
    { label: t('jobs.taskStatuses.done'), style: styles.done },
    { label: t('schedule.today'), style: styles.today },
  ];
  return (
    <Stack gap="xs" style={styles.legend}>
      <Inline gap="md" wrap>
        {entries.map(({ label, style }) => (
          <Inline key={label} gap="xs">
            <View style={[styles.swatch, style]} />
            <Txt variant="caption">{label}</Txt>
          </Inline>
        ))}
      </Inline>
      {isOffice && <Txt variant="meta">{t('schedule.ganttHint')}</Txt>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  legend: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  swatch: {
    width: space.lg,
    height: space.md,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: tones.info.strong,
  },
  booked: { backgroundColor: tones.info.tint },
  suggested: { borderStyle: 'dashed' },
  worked: { backgroundColor: tones.info.strong },
  done: { borderColor: tones.good.strong, backgroundColor: tones.good.strong },
  today: { width: 2, borderColor: colors.danger },
});
