import { xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { updateBusiness } from '@jobwren/domain/business/operations';
import { getWeekRange, listDays } from '@jobwren/domain/time/dateRange';
import { getWeekday } from '@jobwren/domain/time/zone';
import { Inline, Stack, Surface, TickRow, Txt } from '../../components/common';
import { FormPage } from '../../components/form';
import { Labelled, useField, type FieldProps } from '../../components/form/Labelled';
import { TimeField } from '../../components/schedule/TimeField';
import { useBusiness, useFormats } from '../../hooks/business';
import { flash } from '../../hooks/feedback';
import { useEntryForm } from '../../hooks/forms';
import { usePerform } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';
import { useToday } from '../../hooks/time';

function WeekdaysField(field: FieldProps) {
  const formats = useFormats();
  const days = listDays(getWeekRange(useToday()));
  const { value: weekdays, change, error } = useField<number[]>(field);
  return (
    <Labelled {...field} error={error}>
      <Stack gap="none">
        {days.map(day => (
          <TickRow
            key={day}
            title={formats.longWeekday(day)}
            ticked={weekdays.includes(getWeekday(day))}
            onChange={() => change(xor(weekdays, [getWeekday(day)]))}
          />
        ))}
      </Stack>
    </Labelled>
  );
}

export function WorkingHoursScreen({ navigation }: ScreenProps<'WorkingHours'>) {
  const { t } = useTranslation();
  const perform = usePerform();
  const { workingDays, workdayStart, workdayEnd } = useBusiness();
  const form = useEntryForm({
    initial: { workingDays, workdayStart, workdayEnd },
    draftKey: 'workingHours',
    async submit(_values, changed) {
      await perform(updateBusiness, changed);
      flash(t('schedule.hoursSaved'));
      navigation.goBack();
    },
  });
  return (
    <FormPage form={form} title={t('schedule.workingHours')}>
      <Surface>
        <Txt>{t('schedule.workingHoursHelp')}</Txt>
        <Inline gap="md" top>
          <TimeField grow {...form.field('workdayStart')} label={t('schedule.dayStarts')} />
          <TimeField grow {...form.field('workdayEnd')} label={t('schedule.dayEnds')} />
        </Inline>
      </Surface>
      <Surface>
        <WeekdaysField {...form.field('workingDays')} label={t('schedule.workingDays')} />
      </Surface>
    </FormPage>
  );
}
