import { useTranslation } from 'react-i18next';
import { jobWrites } from '@jobwren/domain/jobs/jobs';
import { jobs } from '@jobwren/domain/jobs/records';
import type { Row } from '@jobwren/domain/records/collections';
import { Banner, Surface, WithRecord } from '../../components/common';
import { FormPage, TextField } from '../../components/form';
import { PinField } from '../../components/map/PinField';
import { SiteField } from '../../components/sales/SiteField';
import { useBusiness } from '../../hooks/business';
import { useSites } from '../../hooks/clients';
import { useRecordForm } from '../../hooks/forms';
import { useRecord } from '../../hooks/local';
import { useGo, type ScreenProps } from '../../hooks/navigation';

type JobLocation = Pick<Row<'jobs'>, 'siteId' | 'lat' | 'lng' | 'alertRadius'>;

const blank: JobLocation = { siteId: null, lat: null, lng: null, alertRadius: null };

function JobLocationForm({ job }: { job: Row<'jobs'> }) {
  const { t } = useTranslation();
  const { clientAlertRadius } = useBusiness();
  const client = useRecord('clients', job.clientId);
  const sites = useSites(job.clientId);
  const form = useRecordForm('jobs', {
    writes: jobWrites,
    record: job,
    blank,
    onSaved: useGo().goBack,
  });
  const typedRadius = jobs.editable.alertRadius.safeParse(form.watch('alertRadius')).data;

  function movePinToSite(siteId: string) {
    const source = siteId ? sites.find(site => site.id === siteId) : client;
    form.set({ lat: source?.lat ?? null, lng: source?.lng ?? null });
  }

  return (
    <FormPage form={form} title={t('jobs.location.title')} subtitle={job.title}>
      <Surface>
        <SiteField {...form.field('siteId')} clientId={job.clientId} onChosen={movePinToSite} />
        <PinField
          label={t('jobs.location.pin')}
          lat={form.field('lat')}
          lng={form.field('lng')}
          near={client}
          radiusMetres={typedRadius ?? clientAlertRadius}
        />
      </Surface>
      <Surface>
        <TextField
          {...form.field('alertRadius')}
          label={t('jobs.location.alertRadius')}
          hint={t('jobs.location.alertRadiusHint', { radius: clientAlertRadius })}
          placeholder={String(clientAlertRadius)}
          kind="whole"
          unit={t('jobs.location.metreUnit')}
        />
        {form.watch('lat') === null && <Banner tone="warning" text={t('jobs.location.noPin')} />}
        {!client?.email && <Banner tone="warning" text={t('jobs.location.noEmail')} />}
      </Surface>
    </FormPage>
  );
}

export function JobLocationScreen({ route }: ScreenProps<'JobLocation'>) {
  return (
    <WithRecord kind="jobs" id={route.params.id}>
      {job => <JobLocationForm job={job} />}
    </WithRecord>
  );
}
