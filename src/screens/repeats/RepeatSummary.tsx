import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { getSubtotal } from '@jobwren/domain/repeats/template';
import { Banner, Facts, Inline, Pill, Surface, Txt } from '../../components/common';
import { formatFrequency, getRepeatPill } from '../../components/repeats/labels';
import { useFormats } from '../../hooks/business';
import { useRecord } from '../../hooks/local';

export function RepeatSummary({ repeat }: { repeat: Row<'repeatJobs'> }) {
  const { t } = useTranslation();
  const { date, money } = useFormats();
  const { quote } = repeat.template;
  const client = useRecord('clients', repeat.clientId);
  const site = useRecord('sites', repeat.siteId);
  const price = quote
    ? t('repeats.fixedPrice', { amount: money(getSubtotal(quote.lines)) })
    : t('invoices.sources.actuals');
  return (
    <Surface>
      <Inline top>
        <Txt variant="section" grow>
          {formatFrequency(repeat)}
        </Txt>
        <Pill {...getRepeatPill(repeat)} />
      </Inline>
      <Facts
        facts={[
          { label: t('repeats.client'), value: client?.name },
          { label: t('repeats.site'), value: site?.address },
          { label: t('repeats.price'), value: price },
          { label: t('repeats.leadDays'), value: t('repeats.days', { count: repeat.leadDays }) },
          { label: t('repeats.endDate'), value: repeat.endDate && date(repeat.endDate) },
        ]}
      />
      {repeat.status === 'paused' && <Banner tone="warning" text={t('repeats.pausedHint')} />}
    </Surface>
  );
}
