import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { taskWrites } from '@jobwren/domain/jobs/tasks';
import type { Row } from '@jobwren/domain/records/collections';
import { flashFailure } from '../../hooks/feedback';
import { useAssigneeOptions } from '../../hooks/jobs';
import { usePerform } from '../../hooks/local';
import { ChoiceSheet } from '../common';

/** Edits a task's assignees. It writes once, on closing, so a mistaken tick notifies nobody. */
export function AssigneeSheet({ task, onClose }: { task: Row<'tasks'>; onClose(): void }) {
  const { t } = useTranslation();
  const perform = usePerform();
  const options = useAssigneeOptions(task.assigneeIds);
  const [editedIds, setEditedIds] = useState<string[]>();

  function saveAndClose() {
    if (editedIds && xor(editedIds, task.assigneeIds).length > 0) {
      perform(taskWrites.update, { id: task.id, assigneeIds: editedIds }).catch(flashFailure);
    }
    onClose();
  }

  return (
    <ChoiceSheet
      multiple
      title={t('jobs.assignees')}
      options={options}
      chosen={editedIds ?? task.assigneeIds}
      onChange={setEditedIds}
      onClose={saveAndClose}
    />
  );
}
