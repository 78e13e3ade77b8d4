import Eraser from 'lucide-react-native/icons/eraser';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { addSignature } from '@jobwren/domain/proof/signatures';
import { inOrder } from '@jobwren/domain/records/order';
import { say } from '@jobwren/domain/text/say';
import { ItemRow, Section, Surface, Txt } from '../../components/common';
import { FormPage, TextField } from '../../components/form';
import { usePagedRows } from '../../components/common/usePagedRows';
import { formatChecklistProgress } from '../../components/proof/checklistLabel';
import { taskPill } from '../../components/records/statuses';
import { useEntryForm } from '../../hooks/forms';
import { usePerform, useRecord, useRecords } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';
import { SignaturePad } from './SignaturePad';

/** What the client signs for. The client holds the phone, so it shows no hours or money. */
function SignedTasks({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const { visibleRows, showMoreButton } = usePagedRows(inOrder(useRecords('tasks', { jobId })), 20);
  return (
    <Section title={t('jobs.tasks')} empty={t('jobs.noTasks')}>
      {visibleRows.map(task => (
        <ItemRow
          key={task.id}
          title={task.name}
          meta={[formatChecklistProgress(task)]}
          pill={taskPill(task)}
        />
      ))}
      {showMoreButton}
    </Section>
  );
}

export function SignatureScreen({ route, navigation }: ScreenProps<'Signature'>) {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const perform = usePerform();
  const job = useRecord('jobs', jobId);
  const client = useRecord('clients', job?.clientId);
  const form = useEntryForm({
    initial: { name: client?.contactName || client?.name || '', strokes: '' },
    draftKey: `signature/${jobId}`,
    submit: values => perform(addSignature, { ...values, jobId }).then(navigation.goBack),
  });
  // On iOS, a stroke from left to right would otherwise swipe the screen away.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  return (
    <FormPage
      form={form}
      title={t('proof.signatureTitle')}
      subtitle={job?.title}
      submitLabel={t('proof.saveSignature')}
      secondaryAction={{
        label: t('proof.clear'),
        icon: Eraser,
        onPress: () => form.set({ strokes: '' }),
      }}
    >
      <Surface>
        <Txt variant="section">{say('proof.statement')}</Txt>
        <TextField {...form.field('name')} label={t('proof.signerName')} kind="name" />
        <SignaturePad
          {...form.field('strokes')}
          label={t('proof.signature')}
          hint={t('proof.signatureHint')}
          onStroke={stroke => form.set({ strokes: form.values().strokes + stroke })}
        />
      </Surface>
      <SignedTasks jobId={jobId} />
    </FormPage>
  );
}
