import { sumBy, uniq } from 'es-toolkit';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { listPendingDays, type TimesheetDay } from '@jobwren/domain/timesheets/days';
import { ActionButton, useConfirm } from '../../components/common';
import { useNames } from '../../hooks/business';
import { formatDuration } from './labels';
import { useApproveDays } from './useTimesheets';

const MAX_NAMED_USERS = 4;

/** Approves the pending ones among `days`, after saying what is included and what is left out. */
export function ApproveWeekButton({ days }: { days: TimesheetDay[] }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const getNames = useNames();
  const approveDays = useApproveDays();

  async function confirmApproval() {
    const pendingDays = listPendingDays(days);
    const skippedCount = days.filter(day => ['flagged', 'running'].includes(day.status)).length;
    const userIds = uniq(pendingDays.map(day => day.userId));
    const summary = t('timesheets.approveSummary', {
      duration: formatDuration(sumBy(pendingDays, day => day.roundedMinutes)),
      names:
        userIds.length > MAX_NAMED_USERS
          ? t('timesheets.peopleCount', { userCount: userIds.length })
          : getNames(...userIds),
    });
    const isConfirmed = await confirm({
      title: t('timesheets.approveTitle', { count: pendingDays.length }),
      text:
        skippedCount > 0
          ? `${summary} ${t('timesheets.skipped', { count: skippedCount })}`
          : summary,
      yes: t('timesheets.approve'),
    });
    if (isConfirmed) {
      await approveDays(pendingDays);
    }
  }

  return (
    <ActionButton icon={CheckCheck} label={t('timesheets.approveWeek')} onPress={confirmApproval} />
  );
}
