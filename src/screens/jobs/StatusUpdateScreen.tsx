import { useTranslation } from 'react-i18next';
import {
  buildStatusUpdateText,
  statusUpdateTemplates,
  type StatusUpdateTemplate,
} from '@jobwren/domain/jobs/statusUpdateText';
import { MAX_STATUS_UPDATE_PHOTOS, sendStatusUpdate } from '@jobwren/domain/jobs/statusUpdates';
import type { Row } from '@jobwren/domain/records/collections';
import { Chips, Stack, Surface, Txt, useConfirm, WithRecord } from '../../components/common';
import { JobPhotosField } from '../../components/files/JobPhotosField';
import { FormPage, TextField } from '../../components/form';
import { useFormats } from '../../hooks/business';
import { useEntryForm } from '../../hooks/forms';
import { usePerform, useRecord, useRecords } from '../../hooks/local';
import { useGo, type ScreenProps } from '../../hooks/navigation';
import { useNow } from '../../hooks/time';

interface TemplateChipsProps {
  job: Row<'jobs'>;
  message: string;
  onChange(message: string): void;
}

function TemplateChips({ job, message, onChange }: TemplateChipsProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const source = {
    job,
    tasks: useRecords('tasks', { jobId: job.id }),
    formats: useFormats(),
    now: useNow(),
  };
  const currentTemplate = statusUpdateTemplates.find(
    template => buildStatusUpdateText(template, source) === message,
  );

  async function applyTemplate(template: StatusUpdateTemplate) {
    const hasTypedText = !!message.trim() && !currentTemplate;
    const question = {
      title: t('jobs.statusUpdate.replaceTitle'),
      text: t('jobs.statusUpdate.replaceText'),
      yes: t('jobs.statusUpdate.replace'),
    };
    if (!hasTypedText || (await confirm(question))) {
      onChange(buildStatusUpdateText(template, source));
    }
  }

  return (
    <Stack gap="xs">
      <Txt variant="label">{t('jobs.statusUpdate.readyMessages')}</Txt>
      <Chips<StatusUpdateTemplate | ''>
        wrap
        options={statusUpdateTemplates.map(value => ({
          value,
          label: t(`jobs.statusUpdate.templates.${value}`),
        }))}
        value={currentTemplate ?? ''}
        onChange={template => template && applyTemplate(template)}
      />
    </Stack>
  );
}

function StatusUpdateForm({ job, failedMail }: { job: Row<'jobs'>; failedMail?: Row<'mails'> }) {
  const { t } = useTranslation();
  const [go, perform] = [useGo(), usePerform()];
  const client = useRecord('clients', job.clientId);
  const form = useEntryForm({
    initial: {
      to: failedMail?.to ?? client?.email ?? '',
      message: failedMail?.message ?? '',
      fileIds: failedMail?.fileIds ?? [],
    },
    draftKey: `statusUpdate/${failedMail?.id ?? job.id}`,
    submit: values => perform(sendStatusUpdate, { ...values, id: job.id }).then(go.goBack),
  });
  return (
    <FormPage
      form={form}
      title={t('jobs.statusUpdate.title')}
      subtitle={client?.name}
      submitLabel={t('jobs.statusUpdate.send')}
    >
      <Surface>
        <TextField {...form.field('to')} label={t('documents.to')} kind="email" />
        <TemplateChips
          job={job}
          message={form.watch('message')}
          onChange={message => form.set({ message })}
        />
        <TextField
          {...form.field('message')}
          label={t('documents.message')}
          hint={t('jobs.statusUpdate.messageHint')}
          kind="long"
        />
      </Surface>
      <Surface>
        <JobPhotosField
          {...form.field('fileIds')}
          label={t('jobs.photos')}
          jobId={job.id}
          max={MAX_STATUS_UPDATE_PHOTOS}
        />
      </Surface>
    </FormPage>
  );
}

export function StatusUpdateScreen({ route }: ScreenProps<'StatusUpdate'>) {
  const failedMail = useRecord('mails', route.params.failedMailId);
  return (
    <WithRecord kind="jobs" id={route.params.jobId}>
      {job => <StatusUpdateForm job={job} failedMail={failedMail} />}
    </WithRecord>
  );
}
