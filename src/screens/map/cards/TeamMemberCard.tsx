import { useTranslation } from 'react-i18next';
import { getDistanceMetres } from '@jobwren/domain/location/coordinates';
import { ActionButton, dotted, Facts, Initials } from '../../../components/common';
import { formatAge, formatDistance } from '../../../components/map/format';
import { useFormats } from '../../../hooks/business';
import { useRecord, useRecords } from '../../../hooks/local';
import { useSharedPosition } from '../../../hooks/locationSharing';
import { useGo } from '../../../hooks/navigation';
import { useTeamPositions } from '../../../hooks/teamPositions';
import { useNow } from '../../../hooks/time';
import { CardFrame, type CardProps } from './CardFrame';

export function TeamMemberCard({ id, onClose }: CardProps) {
  const { t } = useTranslation();
  const go = useGo();
  const formats = useFormats();
  const now = useNow(30);
  const user = useRecord('users', id);
  const position = useTeamPositions().positions.find(({ userId }) => userId === id);
  const ownPosition = useSharedPosition();
  // A field worker's device holds nobody else's time entries.
  const [entry] = useRecords('timeEntries', { clockOut: null, userId: id });
  const job = useRecord('jobs', entry?.jobId);
  const task = useRecord('tasks', entry?.taskId);
  if (!user) {
    return null;
  }
  return (
    <CardFrame
      leading={<Initials name={user.name} />}
      title={user.name}
      meta={[
        t(`common.roles.${user.role}`),
        position ? t('map.lastSeen', { age: formatAge(position.at, now) }) : t('map.notOnMap'),
      ]}
      actions={
        job && (
          <ActionButton
            grow
            label={t('map.openJob')}
            onPress={() => go.navigate('Job', { id: job.id })}
          />
        )
      }
      onClose={onClose}
    >
      <Facts
        facts={[
          { label: t('map.clockedInSince'), value: entry && formats.dayAndTime(entry.clockIn) },
          { label: t('map.workingOn'), value: dotted(task?.name, job?.title) },
          {
            label: t('map.distanceFromYou'),
            value:
              position &&
              ownPosition &&
              formatDistance(getDistanceMetres(ownPosition, position), formats),
          },
        ]}
      />
    </CardFrame>
  );
}
