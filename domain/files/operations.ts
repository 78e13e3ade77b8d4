import { everyone, type Actor } from '../access/roles';
import { refuse, refuseField } from '../core/refusal';
import { findCoordinates } from '../location/coordinates';
import { recordOperations } from '../operations/recordOperations';
import type { Row } from '../records/collections';

/** Field workers edit and delete only the files that they added. */
export const canEditFile = (actor: Actor, file: Row<'files'>) =>
  actor.role !== 'field' || file.uploaderId === actor.id;

/** The position of a camera photo is evidence, so it cannot be changed once set. */
export const canEditFileLocation = (file: Row<'files'>) =>
  !file.fromCamera || !findCoordinates(file);

function checkCanEdit(actor: Actor, file: Row<'files'>): void {
  if (!canEditFile(actor, file)) {
    refuse(403, 'files.notUploader');
  }
}

const { update, remove } = recordOperations('files', {
  roles: everyone,
  prepare(ctx, { row, before = row }) {
    checkCanEdit(ctx.actor, row);
    const isMoved = row.lat !== before.lat || row.lng !== before.lng;
    if (isMoved && !canEditFileLocation(before)) {
      refuseField('lat', 'files.locationLocked');
    }
    return row;
  },
  removing: (ctx, file) => checkCanEdit(ctx.actor, file),
});

export const fileWrites = { update, remove };
export const fileOperations = [update, remove];
