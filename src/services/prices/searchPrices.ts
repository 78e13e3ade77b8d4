import { delay, sortBy } from 'es-toolkit';
import {
  parseCodePrefix,
  parseSearchWords,
  type PriceSearchResult,
} from '@jobwren/domain/purchasing/priceItems';
import { isComplete, type EditionStore } from './editionStore';
import type { PriceMatch } from './searchablePage';

export const MAX_SEARCH_RESULTS = 30;
/** The longest run without yielding to the event loop, so that typing stays responsive. */
const TIME_SLICE_MS = 25;

interface SearchOptions {
  supplierId?: string;
  signal?: AbortSignal;
}

/** The best matches of `searchText` in the complete editions. Empty text lists their first items. */
export async function searchPrices(
  store: EditionStore,
  searchText: string,
  { supplierId, signal }: SearchOptions = {},
): Promise<PriceSearchResult[]> {
  const words = parseSearchWords(searchText);
  const query = {
    words,
    codePrefix: parseCodePrefix(searchText),
    limit: MAX_SEARCH_RESULTS,
  };
  const editions = store.editions
    .filter(isComplete)
    .filter(edition => !supplierId || edition.supplierId === supplierId);

  const candidates: (PriceMatch & { indexInSupplier: number })[] = [];
  let sliceStart = Date.now();
  for (const edition of editions) {
    const matches: PriceMatch[] = [];
    const pageCount = words.length > 0 ? edition.pageCount : 1;
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
      const page = await store.loadPage(edition, pageIndex);
      matches.push(...(page?.findMatches(query) ?? []));
      if (Date.now() - sliceStart > TIME_SLICE_MS) {
        await delay(0, { signal });
        sliceStart = Date.now();
      }
    }
    if (words.length > 0) {
      matches.sort((a, b) => a.rank - b.rank || a.textLength - b.textLength);
    }
    candidates.push(
      ...matches
        .slice(0, MAX_SEARCH_RESULTS)
        .map((match, indexInSupplier) => ({ ...match, indexInSupplier })),
    );
  }
  // Suppliers alternate within a rank, so that one long list cannot hide the others' costs.
  return sortBy(candidates, ['rank', 'indexInSupplier'])
    .slice(0, MAX_SEARCH_RESULTS)
    .map(({ page, lineIndex }) => page.getItem(lineIndex));
}
