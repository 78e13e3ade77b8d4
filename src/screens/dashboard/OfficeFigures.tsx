import { uniqBy } from 'es-toolkit';
import Briefcase from 'lucide-react-native/icons/briefcase';
import FileText from 'lucide-react-native/icons/file-text';
import Receipt from 'lucide-react-native/icons/receipt';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { getBudgetRatio } from '@jobwren/domain/jobs/budget';
import { isJobUnderWay } from '@jobwren/domain/jobs/statusPredicates';
import { cents, exact, sum } from '@jobwren/domain/money/decimal';
import { buildPipeline } from '@jobwren/domain/sales/pipeline';
import { useFormats, useMe } from '../../hooks/business';
import { useLocal } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import type { Records } from '../../services/recordStore';
import { FigureTiles, type Figure } from '../../components/common/FigureTiles';

/** The working set includes every open or unpaid record, so these totals are complete offline. */
function readOfficeTotals(records: Records) {
  const pipeline = buildPipeline(records.list('leads'));
  const sentQuotes = records.list('quotes', { status: 'sent' });
  const jobs = records.list('jobs');
  const jobsUnderWay = jobs.filter(isJobUnderWay);
  const unpaidJobs = jobs.filter(job => exact(job.owing).gt(0));
  return {
    leadCount: pipeline.openCount,
    pipelineValue: pipeline.openValue,
    quoteCount: sentQuotes.length,
    quotedValue: cents(sum(sentQuotes.map(quote => quote.total))),
    jobCount: jobsUnderWay.length,
    overBudgetCount: jobsUnderWay.filter(job => getBudgetRatio(job) > 1).length,
    unpaidJobCount: unpaidJobs.length,
    owingValue: cents(sum(unpaidJobs.map(job => job.owing))),
    clockedInCount: uniqBy(records.list('timeEntries', { clockOut: null }), entry => entry.userId)
      .length,
    staffCount: records.list('users', { active: true }).length,
  };
}

export function OfficeFigures() {
  const { t } = useTranslation();
  const go = useGo();
  const { money, number } = useFormats();
  const isAdmin = useMe().role === 'admin';
  const totals = useLocal(['officeTotals'], readOfficeTotals);

  const pipeline: Figure = {
    label: t('dashboard.figures.pipeline'),
    value: money(totals.pipelineValue),
    detail: t('dashboard.figures.openLeads', { count: totals.leadCount }),
    icon: TrendingUp,
    tone: 'violet',
    onPress: () => go.navigate('Tabs', { screen: 'Sales', params: { section: 'leads' } }),
  };
  const jobs: Figure = {
    label: t('dashboard.figures.jobsUnderWay'),
    value: number(totals.jobCount),
    detail: t('dashboard.figures.overBudget', { count: totals.overBudgetCount }),
    icon: Briefcase,
    tone: 'teal',
    onPress: () => go.navigate('Tabs', { screen: 'Jobs' }),
  };
  const owing: Figure = {
    label: t('dashboard.figures.owing'),
    value: money(totals.owingValue),
    detail: t('dashboard.figures.unpaidJobs', { count: totals.unpaidJobCount }),
    icon: Receipt,
    tone: 'warning',
    onPress: () => go.navigate('Invoices'),
  };
  const staff: Figure = {
    label: t('dashboard.figures.onTheClock'),
    value: number(totals.clockedInCount),
    detail: t('dashboard.figures.ofStaff', { count: totals.staffCount }),
    icon: Users,
    tone: 'info',
    onPress: () => go.navigate('Tabs', { screen: 'Map' }),
  };
  const quotes: Figure = {
    label: t('dashboard.figures.quotesOut'),
    value: money(totals.quotedValue),
    detail: t('dashboard.figures.unansweredQuotes', { count: totals.quoteCount }),
    icon: FileText,
    tone: 'info',
    onPress: () => go.navigate('Tabs', { screen: 'Sales', params: { section: 'quotes' } }),
  };
  return (
    <FigureTiles
      figures={isAdmin ? [owing, pipeline, jobs, staff] : [pipeline, quotes, jobs, owing]}
    />
  );
}
