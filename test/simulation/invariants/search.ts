import { isEqual } from 'es-toolkit';
import { kinds } from '@jobwren/domain/records/collections';
import { searchableKinds } from '@jobwren/domain/search/fields';
import { mergeSearchTexts } from '@jobwren/domain/search/searchText';
import { RecordStore } from '../../../src/services/recordStore';
import { buildSearchIndex } from '../../../src/services/searchIndex';

const getTokens = text => new Set(`${text?.words} ${text?.phoneDigits}`.split(/\s+/));

/** The server's stored search texts equal those that a phone builds from the same records. */
export function* checkSearchTexts({ snapshot }) {
  const records = new RecordStore();
  kinds.forEach(kind => records.setRows(kind, snapshot[kind]));
  const storedTexts = new Map(snapshot.searchTexts.map(text => [text.recordId, text]));
  for (const kind of searchableKinds) {
    for (const [id, texts] of buildSearchIndex(records, kind)) {
      if (!isEqual(getTokens(storedTexts.get(id)), getTokens(mergeSearchTexts(texts)))) {
        yield `${kind} ${id} has an outdated search text`;
      }
      storedTexts.delete(id);
    }
  }
  for (const id of storedTexts.keys()) {
    yield `the search text of ${id} has no record`;
  }
}
