import { compact } from 'es-toolkit';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import Hand from 'lucide-react-native/icons/hand';
import Play from 'lucide-react-native/icons/play';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { takeTask } from '@jobwren/domain/jobs/assignment';
import { isJobUnderWay } from '@jobwren/domain/jobs/statusPredicates';
import type { Row } from '@jobwren/domain/records/collections';
import type { Action } from '../../components/common';
import { useIsOffice, useMe } from '../../hooks/business';
import { useClock } from '../../hooks/clock';
import { usePerform, useRecord } from '../../hooks/local';

/** What the user can do next with a job's task. The last action is the primary one. */
export function useTaskActions(task: Row<'tasks'>, onAssign: () => void): Action[] {
  const { t } = useTranslation();
  const perform = usePerform();
  const userId = useMe().id;
  const isOffice = useIsOffice();
  const job = useRecord('jobs', task.jobId);
  const { runningEntry, startTask, finishTask } = useClock();
  const { id } = task;
  if (!task.jobId || task.status === 'done' || (job && !isJobUnderWay(job))) {
    return [];
  }

  const assign = isOffice && { label: t('jobs.assign'), icon: UserPlus, onPress: onAssign };
  if (task.assigneeIds.length === 0) {
    const take = { label: takeTask.title, icon: Hand, onPress: () => perform(takeTask, { id }) };
    return compact([take, assign]);
  }
  const start = runningEntry?.taskId !== id && {
    label: t(runningEntry ? 'jobs.switchToTask' : 'jobs.startTask'),
    icon: runningEntry ? ArrowLeftRight : Play,
    onPress: () => startTask(id),
  };
  if (task.assigneeIds.includes(userId)) {
    return compact([
      { label: t('jobs.markDone'), icon: Check, onPress: () => finishTask(id) },
      start,
    ]);
  }
  return compact([assign, job?.crewIds.includes(userId) && start]);
}
