import { groupBy, sortBy, sumBy } from 'es-toolkit';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { getWeekRange } from '@jobwren/domain/time/dateRange';
import {
  getCombinedStatus,
  listPendingDays,
  type TimesheetDay,
} from '@jobwren/domain/timesheets/days';
import { Banner, Initials, ItemRow, Page, RoundButton } from '../../components/common';
import { useMe, useStaff } from '../../hooks/business';
import { useGo, type ScreenProps } from '../../hooks/navigation';
import { useStagedRows } from '../../hooks/stagedRows';
import { useToday } from '../../hooks/time';
import { ApproveWeekButton } from './ApproveWeekButton';
import { formatDuration, getStatusPill } from './labels';
import { UserTimesheet } from './TimesheetScreen';
import { useFlaggedTime, useTimesheetDays } from './useTimesheets';
import { WeekCells } from './WeekCells';
import { WeekContent } from './WeekContent';

const INITIAL_USER_COUNT = 5;

interface UserWeekRowProps {
  user: Row<'users'>;
  selectedDay: string;
  days: TimesheetDay[];
}

function UserWeekRow({ user, selectedDay, days }: UserWeekRowProps) {
  const { t } = useTranslation();
  const navigation = useGo();
  const hasTime = days.length > 0;
  const duration = formatDuration(sumBy(days, day => day.rawMinutes));
  return (
    <ItemRow
      card
      leading={<Initials name={user.name} />}
      title={user.name}
      meta={[hasTime ? t('timesheets.clocked', { duration }) : t('timesheets.noTime')]}
      value={hasTime && formatDuration(sumBy(days, day => day.roundedMinutes))}
      pill={hasTime && getStatusPill(getCombinedStatus(days.flatMap(day => day.entries)))}
      onPress={() => navigation.push('Timesheet', { userId: user.id, day: selectedDay })}
    >
      {hasTime && <WeekCells week={getWeekRange(selectedDay)} days={days} />}
    </ItemRow>
  );
}

function TeamTimesheets({ initialDay }: { initialDay: string }) {
  const { t } = useTranslation();
  const navigation = useGo();
  const isAdmin = useMe().role === 'admin';
  const [day, setDay] = useState(initialDay);
  const { days, older } = useTimesheetDays(getWeekRange(day));
  const flaggedCount = useFlaggedTime().count;
  const daysByUserId = groupBy(days, ({ userId }) => userId);
  const users = useStaff().filter(user => user.active || daysByUserId[user.id]);
  const stagedUsers = useStagedRows(
    sortBy(users, [user => !daysByUserId[user.id]]),
    INITIAL_USER_COUNT,
  );

  return (
    <Page
      layout="form"
      title={t('timesheets.title')}
      actions={
        isAdmin && (
          <RoundButton
            onBand
            label={t('timesheets.exportPayroll')}
            icon={Download}
            onPress={() => navigation.push('PayrollExport', { day })}
          />
        )
      }
      footer={
        isAdmin &&
        !older.isLoading &&
        listPendingDays(days).length > 0 && <ApproveWeekButton days={days} />
      }
    >
      <WeekContent day={day} onChangeDay={setDay} older={older}>
        {flaggedCount > 0 && (
          <Banner
            tone="danger"
            text={t('timesheets.flaggedCount', { count: flaggedCount })}
            action={{ label: t('timesheets.review'), onPress: () => navigation.push('TimeReview') }}
          />
        )}
        {stagedUsers.map(user => (
          <UserWeekRow
            key={user.id}
            user={user}
            selectedDay={day}
            days={daysByUserId[user.id] ?? []}
          />
        ))}
      </WeekContent>
    </Page>
  );
}

/** Everyone's week for the admin and the office, and their own for a field worker. */
export function TimesheetsScreen({ route }: ScreenProps<'Timesheets'>) {
  const me = useMe();
  const today = useToday();
  const initialDay = route.params?.day ?? today;
  return me.role === 'field' ? (
    <UserTimesheet userId={me.id} initialDay={initialDay} />
  ) : (
    <TeamTimesheets initialDay={initialDay} />
  );
}
