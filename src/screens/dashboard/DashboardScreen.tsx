import { useTranslation } from 'react-i18next';
import { dotted, Initials, Page, TwoColumns } from '../../components/common';
import { InboxButton } from '../../components/inbox/InboxButton';
import { DueReminders } from '../../components/sales/DueReminders';
import { useBusiness, useFormats, useIsOffice, useMe } from '../../hooks/business';
import { useToday } from '../../hooks/time';
import { SearchButton } from '../search/SearchButton';
import { TimeToReview } from '../timesheets/TimeToReview';
import { ClockCard } from './ClockCard';
import { FieldFigures } from './FieldFigures';
import { FirstSteps } from './FirstSteps';
import { JobBudgets } from './JobBudgets';
import { OfficeFigures } from './OfficeFigures';
import { OfficeToDo } from './OfficeToDo';
import { TasksToTake } from './TasksToTake';
import { TodaysTasks } from './TodaysTasks';

export function DashboardScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const isOffice = useIsOffice();
  return (
    <Page
      title={t('dashboard.hello', { name: me.name.split(' ')[0] })}
      subtitle={useFormats().day(useToday())}
      leading={<Initials name={me.name} />}
      actions={
        <>
          <SearchButton />
          <InboxButton />
        </>
      }
      badge={dotted(t(`common.roles.${me.role}`), useBusiness().name)}
    >
      <TwoColumns
        first={
          <>
            <ClockCard />
            <TodaysTasks />
            {!isOffice && <TasksToTake />}
            {me.role === 'admin' && <FirstSteps />}
            {isOffice && <DueReminders />}
            {isOffice && <OfficeToDo />}
            {isOffice && <TimeToReview />}
          </>
        }
        second={
          <>
            {isOffice ? <OfficeFigures /> : <FieldFigures />}
            <JobBudgets />
          </>
        }
      />
    </Page>
  );
}
