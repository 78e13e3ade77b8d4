import { useTranslation } from 'react-i18next';
import { refuseField } from '@jobwren/domain/core/refusal';
import { bookJob } from '@jobwren/domain/jobs/booking';
import { Surface } from '../../components/common';
import { ChipsField, ChoiceField, DateField, FormPage, TextField } from '../../components/form';
import { ClientField } from '../../components/sales/ClientField';
import { SiteField } from '../../components/sales/SiteField';
import { useEntryForm } from '../../hooks/forms';
import { useAssigneeOptions } from '../../hooks/jobs';
import { usePerform } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';

const QUARTER_HOUR_MS = 15 * 60_000;

const getNextQuarterHour = () =>
  new Date(Math.ceil(Date.now() / QUARTER_HOUR_MS) * QUARTER_HOUR_MS).toISOString();

function useNewJobForm(initialClientId: string | null, onBooked: (jobId: string) => void) {
  const perform = usePerform();
  const staffIds = useAssigneeOptions().map(option => option.value);
  return useEntryForm({
    draftKey: `newJob/${initialClientId ?? 'anyClient'}`,
    initial: {
      title: '',
      description: '',
      clientMode: initialClientId ? 'existing' : 'new',
      clientId: initialClientId,
      siteId: null as string | null,
      clientName: '',
      phone: '',
      email: '',
      address: '',
      assigneeIds: staffIds.length === 1 ? staffIds : [],
      start: getNextQuarterHour(),
      estHours: '1',
    },
    async submit({ clientMode, clientId, siteId, clientName, phone, email, address, ...job }) {
      const client =
        clientMode === 'new'
          ? { clientName, phone, email, address }
          : { clientId: clientId ?? refuseField('clientId', 'common.field.choose'), siteId };
      onBooked(await perform(bookJob, { ...job, ...client }));
    },
  });
}

export function NewJobScreen({ route, navigation }: ScreenProps<'NewJob'>) {
  const { t } = useTranslation();
  const form = useNewJobForm(route.params.clientId ?? null, id =>
    navigation.replace('Job', { id }),
  );
  const assigneeOptions = useAssigneeOptions();
  const clientId = form.watch('clientId');
  return (
    <FormPage
      form={form}
      title={t('jobs.newJob')}
      subtitle={t('jobs.noQuoteNeeded')}
      submitLabel={bookJob.title}
    >
      <Surface>
        <TextField {...form.field('title')} label={t('jobs.title')} autoFocus />
        <ChipsField
          {...form.field('clientMode')}
          label={t('jobs.whoFor')}
          options={[
            { value: 'new', label: t('jobs.newClient') },
            { value: 'existing', label: t('jobs.existingClient') },
          ]}
        />
        {form.watch('clientMode') === 'new' ? (
          <>
            <TextField {...form.field('clientName')} label={t('jobs.clientName')} kind="name" />
            <TextField {...form.field('phone')} label={t('common.phone')} kind="phone" />
            <TextField {...form.field('address')} label={t('common.address')} kind="wrapping" />
            <TextField {...form.field('email')} label={t('common.email')} kind="email" />
          </>
        ) : (
          <>
            <ClientField {...form.field('clientId')} onChosen={() => form.set({ siteId: null })} />
            {clientId && <SiteField {...form.field('siteId')} clientId={clientId} />}
          </>
        )}
      </Surface>
      <Surface title={t('jobs.firstVisit')}>
        <ChoiceField
          {...form.field('assigneeIds')}
          multiple
          label={t('jobs.assignees')}
          none={t('jobs.unassigned')}
          options={assigneeOptions}
        />
        <DateField {...form.field('start')} label={t('jobs.start')} withTime="08:00" clearable />
        <TextField
          {...form.field('estHours')}
          label={t('jobs.estimate')}
          kind="decimal"
          unit={t('common.hourUnit')}
        />
        <TextField {...form.field('description')} label={t('jobs.description')} kind="long" />
      </Surface>
    </FormPage>
  );
}
