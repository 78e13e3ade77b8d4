import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { copyJobToRepeat } from '@jobwren/domain/repeats/repeats';
import { getInstantAtMinute } from '@jobwren/domain/time/zone';
import { ChoiceSheet, dotted, ItemRow, Section } from '../../components/common';
import { usePagedRows } from '../../components/common/usePagedRows';
import { formatChecklistSize } from '../../components/proof/checklistLabel';
import { numberOf } from '../../components/records/statuses';
import { useBusiness, useFormats, useNames } from '../../hooks/business';
import { flash } from '../../hooks/feedback';
import { usePerform } from '../../hooks/local';
import { useJobsWithDay } from './repeatJobs';

const PAGE_SIZE = 20;

function useTemplateRows({ template, nextDate }: Row<'repeatJobs'>) {
  const { t } = useTranslation();
  const { timeZone } = useBusiness();
  const formats = useFormats();
  const getNames = useNames();
  const taskRows = template.tasks.map(({ name, assigneeIds, slot, checklist }) => ({
    title: name,
    meta: [
      getNames(...assigneeIds) || t('jobs.unassigned'),
      slot && formats.time(getInstantAtMinute(nextDate, slot.startMinute, timeZone)),
      formatChecklistSize(checklist),
    ],
  }));
  const lines = [...(template.quote?.lines ?? []), ...template.lines];
  const lineRows = lines.map(({ description, qty, unit }) => ({
    title: description,
    value: `${formats.number(qty)} ${unit}`.trim(),
  }));
  return [...taskRows, ...lineRows];
}

/** The tasks and materials that each job of `repeat` gets, and the action that replaces them. */
export function RepeatTemplate({ repeat }: { repeat: Row<'repeatJobs'> }) {
  const { t } = useTranslation();
  const perform = usePerform();
  const { date } = useFormats();
  const [isChoosing, setIsChoosing] = useState(false);
  const { visibleRows, showMoreButton } = usePagedRows(useTemplateRows(repeat), PAGE_SIZE);
  const jobOptions = useJobsWithDay({ clientId: repeat.clientId }).map(({ job, day }) => ({
    value: job.id,
    label: job.title,
    detail: dotted(numberOf(job), day && date(day)),
  }));
  const canChange = repeat.status !== 'stopped' && jobOptions.length > 0;

  async function copyJob([jobId = '']: string[]) {
    await perform(copyJobToRepeat, { id: repeat.id, jobId });
    flash(t('repeats.templateChanged'));
  }

  return (
    <>
      <Section
        title={t('repeats.template')}
        action={
          canChange && { label: t('repeats.changeTemplate'), onPress: () => setIsChoosing(true) }
        }
      >
        {visibleRows.map((row, index) => (
          <ItemRow key={index} {...row} />
        ))}
        {showMoreButton}
      </Section>
      {isChoosing && (
        <ChoiceSheet
          title={t('repeats.chooseJob')}
          options={jobOptions}
          chosen={[]}
          onChange={copyJob}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
