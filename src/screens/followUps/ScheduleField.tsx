import { union } from 'es-toolkit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet, Stack, Surface, TickRow } from '../../components/common';
import { Labelled, useField } from '../../components/form/Labelled';
import { PickerBox } from '../../components/form/PickerBox';
import type { Binding } from '../../hooks/forms';
import { sortByKey } from '../../utils/sort';

const DAY_COUNTS = {
  invoices: { offered: [1, 3, 7, 14, 21, 30, 45, 60], initial: [3, 14, 30] },
  quotes: { offered: [3, 5, 7, 10, 14, 21, 28], initial: [5, 14] },
};

/** Turns one kind of follow-up on or off, and chooses its day counts. */
export function ScheduleField({ kind, ...binding }: Binding & { kind: keyof typeof DAY_COUNTS }) {
  const { t } = useTranslation();
  const { value: dayCounts, change, error } = useField<number[]>(binding);
  const [isChoosing, setIsChoosing] = useState(false);
  const { offered, initial } = DAY_COUNTS[kind];
  const label = t(`followUps.${kind}.schedule`);
  const isEnabled = dayCounts.length > 0;
  const formatDayCount = (count: number) => t('followUps.dayCount', { count });
  return (
    <Surface title={t(`followUps.${kind}.title`)}>
      <Stack gap="sm">
        <TickRow
          title={t(`followUps.${kind}.enable`)}
          meta={[t(`followUps.${kind}.hint`)]}
          ticked={isEnabled}
          onChange={ticked => change(ticked ? initial : [])}
        />
        {isEnabled && (
          <Labelled label={label} error={error}>
            <PickerBox
              label={label}
              text={dayCounts.map(formatDayCount).join(', ')}
              placeholder={t('common.choose')}
              icon={ChevronDown}
              invalid={!!error}
              onPress={() => setIsChoosing(true)}
            />
          </Labelled>
        )}
      </Stack>
      {isChoosing && (
        <ChoiceSheet
          multiple
          title={label}
          options={sortByKey(union(offered, dayCounts), Number).map(count => ({
            value: String(count),
            label: formatDayCount(count),
          }))}
          chosen={dayCounts.map(String)}
          onChange={values => change(sortByKey(values, Number).map(Number))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Surface>
  );
}
