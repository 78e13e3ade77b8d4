import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Row } from '@jobwren/domain/records/collections';
import { Stack, Surface, Tappable } from '../../components/common';
import { Budget } from '../../components/jobs/Budget';
import { QuickActions } from '../../components/jobs/QuickActions';
import { useIsOffice } from '../../hooks/business';
import { useGo } from '../../hooks/navigation';
import { colors, size, space } from '../../theme';
import { JobSite, useSiteActions } from './JobSite';

export function JobSummary({ job }: { job: Row<'jobs'> }) {
  const { t } = useTranslation();
  const go = useGo();
  const isOffice = useIsOffice();
  const siteActions = useSiteActions(job);
  const { id } = job;
  return (
    <Surface>
      <JobSite job={job} />
      <Tappable
        accessibilityHint={t('jobs.budget.screenTitle')}
        onPress={() => go.navigate('JobBudget', { id })}
        style={styles.budget}
      >
        <Stack grow>
          <Budget job={job} />
        </Stack>
        <ChevronRight size={size.icon} color={colors.quiet} />
      </Tappable>
      <QuickActions
        actions={[
          ...siteActions,
          isOffice && {
            label: t('jobs.statusUpdate.title'),
            icon: Mail,
            onPress: () => go.navigate('StatusUpdate', { jobId: id }),
          },
          {
            label: t('jobs.gantt'),
            icon: ChartGantt,
            onPress: () => go.navigate('Gantt', { jobId: id }),
          },
          {
            label: t('jobs.history'),
            icon: History,
            onPress: () => go.navigate('JobHistory', { id }),
          },
        ]}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  budget: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
