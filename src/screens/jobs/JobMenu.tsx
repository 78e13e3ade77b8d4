import { compact } from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleX from 'lucide-react-native/icons/circle-x';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { cancelJob, completeJob, holdJob, reopenJob } from '@jobwren/domain/jobs/status';
import { isJobFinished, isJobUnderWay } from '@jobwren/domain/jobs/statusPredicates';
import type { Row } from '@jobwren/domain/records/collections';
import { ActionMenu, useConfirm, type RowAction } from '../../components/common';
import { useRepeatMenuItem } from '../../components/repeats/useRepeatMenuItem';
import { useHasKits } from '../../hooks/kits';
import { usePerform, useRecords } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';

function useMenuItems(job: Row<'jobs'>): RowAction[] {
  const { t } = useTranslation();
  const [go, perform] = [useGo(), usePerform()];
  const { id, quoteId, clientId } = job;
  const hasKits = useHasKits();
  const openTaskCount = useRecords('tasks', { jobId: id }).filter(
    task => task.status !== 'done',
  ).length;
  const repeatItem = useRepeatMenuItem(job);
  const confirm = useConfirm();

  async function cancelIfConfirmed() {
    const isConfirmed = await confirm({
      title: t('jobs.cancelTitle'),
      text: t('jobs.cancelText'),
      yes: cancelJob.title,
      destructive: true,
    });
    if (isConfirmed) {
      await perform(cancelJob, { id });
    }
  }

  return compact([
    { label: t('jobs.editJob'), icon: Pencil, onPress: () => go.navigate('JobForm', { id }) },
    {
      label: t('jobs.location.title'),
      icon: MapPin,
      onPress: () => go.navigate('JobLocation', { id }),
    },
    {
      label: t('jobs.openClient'),
      icon: User,
      onPress: () => go.navigate('Client', { id: clientId }),
    },
    quoteId && {
      label: t('jobs.openQuote'),
      icon: FileText,
      onPress: () => go.navigate('Quote', { id: quoteId }),
    },
    repeatItem,
    !isJobFinished(job) && {
      label: t('variations.add'),
      hint: t('variations.addHint'),
      icon: FilePlus,
      onPress: () => go.navigate('NewVariation', { jobId: id }),
    },
    hasKits && {
      label: t('kits.add.title'),
      icon: PackagePlus,
      onPress: () => go.navigate('AddKit', { jobId: id }),
    },
    {
      label: t('kits.save.title'),
      icon: Package,
      onPress: () => go.navigate('SaveKit', { jobId: id }),
    },
    isJobUnderWay(job) && {
      label: holdJob.title,
      hint: t('jobs.holdHint'),
      icon: CirclePause,
      onPress: () => perform(holdJob, { id }),
    },
    !isJobUnderWay(job) && {
      label: reopenJob.title,
      icon: RotateCcw,
      onPress: () => perform(reopenJob, { id }),
    },
    !isJobFinished(job) && {
      label: completeJob.title,
      hint: openTaskCount > 0 && t('jobs.openTasks', { count: openTaskCount }),
      icon: CircleCheck,
      onPress: () => perform(completeJob, { id }),
    },
    !isJobFinished(job) && { label: cancelJob.title, icon: CircleX, onPress: cancelIfConfirmed },
  ]);
}

/** The title bar button that opens the office's actions on a job. */
export function JobMenu({ job }: { job: Row<'jobs'> }) {
  const { t } = useTranslation();
  return <ActionMenu title={t('jobs.menu')} actions={useMenuItems(job)} />;
}
