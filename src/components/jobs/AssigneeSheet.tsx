import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { taskWrites } from '@jobwren/domain/jobs/tasks';
import type { Row } from '@jobwren/domain/records/collections';
import { flashFailure } from '../../hooks/feedback';
import { useAssigneeOptions } from '../../hooks/jobs';
import { usePerform } from '../../hooks/local';
import { ChoiceSheet, type Option } from '../common';

interface AssigneeSheetProps {
  task: Row<'tasks'>;
  /** Replaces the default staff list, for example to sort it by distance. */
  options?: Option[];
  onClose(): void;
}

/** Edits a task's assignees. It writes once, on closing, so a mistaken tick notifies nobody. */
export function AssigneeSheet({ task, options, onClose }: AssigneeSheetProps) {
  const { t } = useTranslation();
  const perform = usePerform();
  const defaultOptions = useAssigneeOptions(task.assigneeIds);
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
      options={options ?? defaultOptions}
      chosen={editedIds ?? task.assigneeIds}
      onChange={setEditedIds}
      onClose={saveAndClose}
    />
  );
}
