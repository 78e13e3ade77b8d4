import FileText from 'lucide-react-native/icons/file-text';
import { isPhoto } from '@jobwren/domain/files/fileTypes';
import type { Coordinates } from '@jobwren/domain/location/coordinates';
import {
  locateFiles,
  locateJobs,
  locateLeads,
  locateTasks,
  locateWorkRecords,
} from '@jobwren/domain/location/mapRecords';
import { isRecent, type TeamPosition } from '@jobwren/domain/location/positions';
import type { Row } from '@jobwren/domain/records/collections';
import { dotted } from '../../components/common';
import { formatAge } from '../../components/map/format';
import type { MapPin } from '../../components/map/markers';
import { i18n } from '../../i18n';
import type { Records } from '../../services/recordStore';
import { LAYERS, type Layer } from './layers';

/** `id` is the id of the record, or of the user in the team layer. */
export interface LayerPin extends MapPin {
  layer: Layer;
}

function buildPin(
  layer: Layer,
  { lat, lng }: Coordinates,
  content: Omit<MapPin, keyof Coordinates>,
): LayerPin {
  return { layer, lat, lng, icon: LAYERS[layer].icon, tone: LAYERS[layer].tone, ...content };
}

const buildSitePins = (records: Records) =>
  locateJobs(records).map(({ record: job, coordinates }) => {
    const client = records.get('clients', job.clientId);
    const { address } = records.get('sites', job.siteId) ?? client ?? {};
    const detail = dotted(job.number, client?.name, address);
    return buildPin('sites', coordinates, {
      id: job.id,
      title: job.title,
      caption: job.title,
      detail,
    });
  });

const buildTaskPins = (records: Records, layers: Layer[]) =>
  locateTasks(records, { omitAtSites: layers.includes('sites') }).map(
    ({ record: task, coordinates }) =>
      buildPin('tasks', coordinates, {
        id: task.id,
        title: task.name,
        caption: task.name,
        detail: dotted(
          records.get('jobs', task.jobId)?.title,
          task.assigneeIds.length === 0 && i18n.t('map.unassigned'),
        ),
      }),
  );

const buildFilePins = (records: Records) =>
  locateFiles(records).map(({ record: file, coordinates }) =>
    buildPin('files', coordinates, {
      id: file.id,
      title: file.name || i18n.t('map.photo'),
      detail: dotted(
        (records.get('jobs', file.jobId) ?? records.get('leads', file.leadId))?.title,
        records.get('users', file.uploaderId)?.name,
      ),
      icon: isPhoto(file) ? LAYERS.files.icon : FileText,
    }),
  );

function buildWorkPins(records: Records) {
  const title = i18n.t('map.workRecord');
  return locateWorkRecords(records).map(({ record: work, coordinates }) =>
    buildPin('work', coordinates, {
      id: work.id,
      title,
      detail: dotted(
        records.get('tasks', work.taskId)?.name,
        records.get('users', work.userId)?.name,
      ),
    }),
  );
}

const buildLeadPins = (records: Records) =>
  locateLeads(records).map(({ record: lead, coordinates }) =>
    buildPin('leads', coordinates, {
      id: lead.id,
      title: lead.title,
      caption: lead.title,
      detail: dotted(lead.contactName, lead.address),
    }),
  );

const PIN_BUILDERS = {
  sites: buildSitePins,
  tasks: buildTaskPins,
  files: buildFilePins,
  work: buildWorkPins,
  leads: buildLeadPins,
};

export const buildRecordPins = (records: Records, layers: Layer[]): LayerPin[] =>
  layers.flatMap(layer => (layer === 'team' ? [] : PIN_BUILDERS[layer](records, layers)));

/** A position that is no longer recent turns grey. */
export function buildTeamPin(user: Row<'users'>, position: TeamPosition, now: string): LayerPin {
  const age = formatAge(position.at, now);
  return buildPin('team', position, {
    id: user.id,
    title: user.name,
    detail: i18n.t('map.lastSeen', { age }),
    caption: dotted(user.name.split(' ')[0], age),
    tone: isRecent(position.at, Date.parse(now)) ? LAYERS.team.tone : 'neutral',
  });
}
