import { sortBy } from 'es-toolkit';
import Hand from 'lucide-react-native/icons/hand';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { takeTask } from '@jobwren/domain/jobs/assignment';
import { getDistanceMetres } from '@jobwren/domain/location/coordinates';
import { findTaskCoordinates } from '@jobwren/domain/location/mapRecords';
import type { Row } from '@jobwren/domain/records/collections';
import { ActionButton, dotted } from '../../../components/common';
import { AssigneeSheet } from '../../../components/jobs/AssigneeSheet';
import { formatAge, formatDistance } from '../../../components/map/format';
import { useFormats, useIsOffice } from '../../../hooks/business';
import { useWorkspace } from '../../../hooks/contexts';
import { flash } from '../../../hooks/feedback';
import { useAssigneeOptions } from '../../../hooks/jobs';
import { usePerform } from '../../../hooks/local';
import { useTeamPositions } from '../../../hooks/teamPositions';
import { useNow } from '../../../hooks/time';

function NearestAssigneeSheet({ task, onClose }: { task: Row<'tasks'>; onClose(): void }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  // Read once, so that rows do not reorder under the user's finger.
  const [positions] = useState(useTeamPositions().positions);
  const destination = findTaskCoordinates(useWorkspace().replica.view, task);

  const options = useAssigneeOptions(task.assigneeIds).map(option => {
    const position = positions.find(({ userId }) => userId === option.value);
    if (!position || !destination) {
      return { ...option, metres: Infinity, detail: dotted(option.detail, t('map.notOnMap')) };
    }
    const metres = getDistanceMetres(position, destination);
    const detail = dotted(
      t('map.away', { distance: formatDistance(metres, formats) }),
      t('map.lastSeen', { age: formatAge(position.at, now) }),
    );
    return { ...option, metres, detail };
  });

  return <AssigneeSheet task={task} options={sortBy(options, ['metres'])} onClose={onClose} />;
}

/** Office staff assign the task. A field worker can take it while it is unassigned. */
export function TaskAssignButton({ task, primary }: { task: Row<'tasks'>; primary?: boolean }) {
  const { t } = useTranslation();
  const perform = usePerform();
  const isOffice = useIsOffice();
  const [isAssigning, setIsAssigning] = useState(false);
  const appearance = { grow: primary, look: primary ? 'solid' : 'tinted' } as const;

  async function claimTask() {
    await perform(takeTask, { id: task.id });
    flash(t('map.taken', { name: task.name }));
  }

  if (!isOffice) {
    return (
      task.assigneeIds.length === 0 && (
        <ActionButton {...appearance} icon={Hand} label={t('map.take')} onPress={claimTask} />
      )
    );
  }
  return (
    <>
      <ActionButton
        {...appearance}
        icon={UserPlus}
        label={t('map.assign')}
        onPress={() => setIsAssigning(true)}
      />
      {isAssigning && <NearestAssigneeSheet task={task} onClose={() => setIsAssigning(false)} />}
    </>
  );
}
