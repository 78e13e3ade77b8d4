import { sumBy } from 'es-toolkit';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { getWeekRange, type DateRange } from '@jobwren/domain/time/dateRange';
import { buildTimesheetDays } from '@jobwren/domain/timesheets/days';
import { useFormats, useMe } from '../../hooks/business';
import { useTodaysTasks } from '../../hooks/jobs';
import { useRecords } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { useNow, useToday } from '../../hooks/time';
import { FigureTiles } from '../../components/common/FigureTiles';

/** The timesheet total for a date range, counting a running entry up to `now`. */
function getWorkedMinutes(entries: Row<'timeEntries'>[], { from, to }: DateRange, now: string) {
  const closedEntries = entries
    .filter(entry => entry.day >= from && entry.day <= to)
    .map(entry => ({ ...entry, clockOut: entry.clockOut ?? now }))
    .filter(entry => entry.clockIn < entry.clockOut);
  return sumBy(buildTimesheetDays(closedEntries), day => day.roundedMinutes);
}

export function FieldFigures() {
  const { t } = useTranslation();
  const go = useGo();
  const { hours, day } = useFormats();
  const [now, today] = [useNow(), useToday()];
  const entries = useRecords('timeEntries', { userId: useMe().id });
  const openTaskCount = useTodaysTasks().filter(
    ({ task }) => task.jobId && task.status !== 'done',
  ).length;
  const week = getWeekRange(today);
  const formatWorkedHours = (range: DateRange) =>
    t('common.hours', { hours: hours(getWorkedMinutes(entries, range, now) / 60) });
  const openTimesheet = () => go.navigate('Timesheets');

  return (
    <FigureTiles
      figures={[
        {
          label: t('dashboard.figures.hoursToday'),
          value: formatWorkedHours({ from: today, to: today }),
          detail: t('dashboard.figures.tasksLeft', { count: openTaskCount }),
          icon: Clock,
          tone: 'teal',
          onPress: openTimesheet,
        },
        {
          label: t('dashboard.figures.hoursThisWeek'),
          value: formatWorkedHours(week),
          detail: t('dashboard.figures.since', { day: day(week.from) }),
          icon: CalendarRange,
          tone: 'info',
          onPress: openTimesheet,
        },
      ]}
    />
  );
}
