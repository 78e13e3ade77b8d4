import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { createKit } from '@jobwren/domain/kits/kits';
import { inOrder } from '@jobwren/domain/records/order';
import { Surface } from '../../components/common';
import { FormPage, TextField } from '../../components/form';
import { useFormats } from '../../hooks/business';
import { useLines } from '../../hooks/documents';
import { flash } from '../../hooks/feedback';
import { useEntryForm } from '../../hooks/forms';
import { usePerform, useRecords } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';
import { SelectionSection } from './SelectionSection';

type KitValues = { name: string; excludedLineIds: string[]; excludedTaskIds: string[] };

const getSelectedIds = (rows: { id: string }[], excludedIds: string[]) =>
  rows.map(row => row.id).filter(id => !excludedIds.includes(id));

export function SaveKitScreen({ route: { params }, navigation }: ScreenProps<'SaveKit'>) {
  const { t } = useTranslation();
  const [perform, { number, hours }] = [usePerform(), useFormats()];
  const parentId = 'jobId' in params ? params.jobId : params.quoteId;
  const lines = useLines(parentId);
  const tasks = inOrder(useRecords('tasks', params));
  const form = useEntryForm<KitValues>({
    initial: { name: '', excludedLineIds: [], excludedTaskIds: [] },
    draftKey: `kits/from/${parentId}`,
    async submit({ name, excludedLineIds, excludedTaskIds }) {
      await perform(createKit, {
        id: uuid(),
        name,
        lineIds: getSelectedIds(lines, excludedLineIds),
        taskIds: getSelectedIds(tasks, excludedTaskIds),
      });
      flash(t('kits.save.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormPage form={form} title={t('kits.save.title')} submitLabel={t('kits.save.submit')}>
      <Surface>
        <TextField
          {...form.field('name')}
          label={t('kits.name')}
          placeholder={t('kits.nameExample')}
        />
      </Surface>
      <SelectionSection
        title={t('documents.lines')}
        options={lines.map(line => ({
          value: line.id,
          label: line.description,
          detail: `${number(line.qty)} ${line.unit}`.trim(),
        }))}
        excluded={form.watch('excludedLineIds')}
        onChange={excludedLineIds => form.set({ excludedLineIds })}
      />
      <SelectionSection
        title={t('jobs.tasks')}
        options={tasks.map(task => ({
          value: task.id,
          label: task.name,
          detail: t('common.hours', { hours: hours(task.estHours) }),
        }))}
        excluded={form.watch('excludedTaskIds')}
        onChange={excludedTaskIds => form.set({ excludedTaskIds })}
      />
    </FormPage>
  );
}
