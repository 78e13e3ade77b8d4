import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { isRepeatOpen } from '@jobwren/domain/repeats/recurrence';
import { useRecord } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { formatFrequency } from './labels';

/** The job menu's entry that opens the repeat of `job`, or sets one up. */
export function useRepeatMenuItem(job: Row<'jobs'>) {
  const { t } = useTranslation();
  const go = useGo();
  const repeat = useRecord('repeatJobs', job.repeatJobId);
  if (repeat && isRepeatOpen(repeat)) {
    return {
      label: t('repeats.open'),
      hint: formatFrequency(repeat),
      icon: Repeat,
      onPress: () => go.navigate('Repeat', { id: repeat.id }),
    };
  }
  return {
    label: t('repeats.repeatJob'),
    hint: t('repeats.repeatJobHint'),
    icon: Repeat,
    onPress: () => go.navigate('RepeatForm', { jobId: job.id }),
  };
}
