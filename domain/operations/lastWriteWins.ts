import { isEqual, lowerCase } from 'es-toolkit';
import { addHistory, type Note } from '../messages/history';
import { fieldOf, type Edits, type Kind, type Row, type Stamps } from '../records/collections';
import { formatsFor } from '../text/format';
import { say } from '../text/say';
import { nameOf, type Context } from './context';
import { referencedKind } from './references';

const ownTimelines: Partial<Record<Kind, Note['parentType']>> = {
  leads: 'lead',
  accounts: 'account',
  clients: 'client',
  jobs: 'job',
  quotes: 'quote',
};

/** The nearest record with a history, on which a conflict is noted. */
function timelineOf(kind: Kind, row: Row): Pick<Note, 'parentType' | 'parentId'> {
  const own = ownTimelines[kind];
  if (own) {
    return { parentType: own, parentId: row.id };
  }
  for (const parentType of ['job', 'quote', 'lead', 'client', 'user'] as const) {
    const parentId = fieldOf(
      row,
      fieldOf(row, 'parentType') === parentType ? 'parentId' : `${parentType}Id`,
    );
    if (typeof parentId === 'string') {
      return { parentType, parentId };
    }
  }
  return { parentType: 'business', parentId: row.businessId };
}

const INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

async function inWords(ctx: Context, field: string, value: unknown): Promise<string> {
  const kind = referencedKind(field);
  const words: unknown[] = [];
  for (const item of [value ?? []].flat()) {
    const named = kind && (await ctx.records.get(kind, String(item)));
    if (named) {
      words.push(fieldOf(named, 'name') || fieldOf(named, 'title') || fieldOf(named, 'address'));
    } else if (INSTANT.test(String(item)) && Date.parse(String(item))) {
      words.push(formatsFor(await ctx.business()).dayAndTime(String(item)));
    } else if (!kind) {
      words.push(item);
    }
  }
  return words.join(', ') || say('common.empty');
}

/**
 * Decides field by field which edits stand. Where the writer had not seen another phone's edit,
 * the later of the two wins and the history keeps the other value.
 */
export async function resolveEdits<K extends Kind>(
  ctx: Context,
  kind: K,
  row: Row<K>,
  edits: Edits<K>,
) {
  const { seenVersion, id: writeId } = ctx.write;
  const deviceId = ctx.deviceId ?? writeId;
  const stamps: Stamps = { ...row.stamps };
  const standing: Record<string, unknown> = {};

  for (const [field, value] of Object.entries(edits).filter(([, given]) => given !== undefined)) {
    const stamp = stamps[field];
    const rival = stamp?.deviceId === deviceId ? undefined : stamp;
    const rivalIsLater = !!rival && rival.at > ctx.at;
    const unseen =
      seenVersion === undefined ? rivalIsLater : !!rival && rival.version > seenVersion;
    const loses = unseen && rivalIsLater;
    const current = fieldOf(row, field);

    if (unseen && !isEqual(current, value)) {
      const text = say('common.conflict', {
        ...nameOf(kind),
        field: lowerCase(field.replace(/(Id|At|Pct)(s?)$/, '$2')),
        kept: await inWords(ctx, field, loses ? current : value),
        lost: await inWords(ctx, field, loses ? value : current),
      });
      addHistory(ctx, { ...timelineOf(kind, row), kind: 'conflict', text });
    }
    if (!loses) {
      standing[field] = value;
      stamps[field] = { at: ctx.at, deviceId, version: ctx.version };
    }
  }
  return { standing: standing as Edits<K>, stamps };
}
