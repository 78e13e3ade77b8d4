import { sumBy } from 'es-toolkit';
import Clock from 'lucide-react-native/icons/clock';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getWeekRange } from '@jobwren/domain/time/dateRange';
import { listPendingDays } from '@jobwren/domain/timesheets/days';
import { Blank, Facts, Page, RoundButton, Surface } from '../../components/common';
import { useMe, useNames } from '../../hooks/business';
import { useGo, type ScreenProps } from '../../hooks/navigation';
import { useStagedRows } from '../../hooks/stagedRows';
import { ApproveWeekButton } from './ApproveWeekButton';
import { DaySection } from './DaySection';
import { formatDuration } from './labels';
import { useTimesheetDays } from './useTimesheets';
import { WeekCells } from './WeekCells';
import { WeekContent } from './WeekContent';

const INITIAL_DAY_COUNT = 2;

export function UserTimesheet({ userId, initialDay }: { userId: string; initialDay: string }) {
  const { t } = useTranslation();
  const navigation = useGo();
  const getNames = useNames();
  const isAdmin = useMe().role === 'admin';
  const [day, setDay] = useState(initialDay);
  const week = getWeekRange(day);
  const { days, older } = useTimesheetDays(week, userId);
  const stagedDays = useStagedRows(days, INITIAL_DAY_COUNT);
  const addShift = {
    label: t('timesheets.addShift'),
    icon: Plus,
    onPress: () => navigation.push('TimeEntryForm', { userId, day }),
  };

  return (
    <Page
      layout="form"
      title={t('timesheets.timesheet')}
      subtitle={getNames(userId)}
      actions={
        <>
          <RoundButton
            onBand
            label={t('timesheets.changes')}
            icon={History}
            onPress={() => navigation.push('TimeChanges', { userId })}
          />
          {isAdmin && <RoundButton onBand {...addShift} />}
        </>
      }
      footer={
        isAdmin &&
        !older.isLoading &&
        listPendingDays(days).length > 0 && <ApproveWeekButton days={days} />
      }
    >
      <WeekContent day={day} onChangeDay={setDay} older={older}>
        {days.length > 0 && (
          <Surface>
            <WeekCells week={week} days={days} />
            <Facts
              facts={[
                {
                  label: t('timesheets.clockedTotal'),
                  value: formatDuration(sumBy(days, ({ rawMinutes }) => rawMinutes)),
                },
                {
                  label: t('timesheets.roundedTotal'),
                  value: formatDuration(sumBy(days, ({ roundedMinutes }) => roundedMinutes)),
                  strong: true,
                },
              ]}
            />
          </Surface>
        )}
        {stagedDays.map(timesheetDay => (
          <DaySection
            key={timesheetDay.day}
            timesheetDay={timesheetDay}
            jobTitles={older.jobTitles}
          />
        ))}
        {days.length === 0 && !older.error && (
          <Blank
            icon={Clock}
            title={t('timesheets.noTime')}
            hint={t('timesheets.noTimeHint')}
            action={isAdmin ? addShift : undefined}
          />
        )}
      </WeekContent>
    </Page>
  );
}

export function TimesheetScreen({ route: { params } }: ScreenProps<'Timesheet'>) {
  return <UserTimesheet userId={params.userId} initialDay={params.day} />;
}
