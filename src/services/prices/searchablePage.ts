import { sumBy, union } from 'es-toolkit';
import {
  buildPriceItemId,
  type EditionPage,
  type PriceSearchResult,
  type PriceTuple,
} from '@jobwren/domain/purchasing/priceItems';
import { IndexedLines } from './indexedLines';

export interface PriceQuery {
  words: string[];
  codePrefix: string;
  limit: number;
}

export interface PriceMatch {
  page: SearchablePage;
  lineIndex: number;
  /** Lower is better. */
  rank: number;
  textLength: number;
}

/** An exact code, then a code prefix, then the fewest words that match only inside another word. */
function rankMatch(searchText: string, { words, codePrefix }: PriceQuery): number {
  if (searchText.startsWith(codePrefix)) {
    return `${searchText} `.startsWith(`${codePrefix} `) ? -2 : -1;
  }
  return sumBy(words, word => (searchText.includes(` ${word}`) ? 0 : 1));
}

/** One `EditionPage` in memory. */
export class SearchablePage {
  private readonly startIndex: number;
  private readonly searchLines: IndexedLines;
  private readonly itemLines: IndexedLines;

  constructor(
    readonly edition: { editionId: string; supplierId: string },
    page: EditionPage,
  ) {
    this.startIndex = page.startIndex;
    this.searchLines = new IndexedLines(page.searchLines);
    this.itemLines = new IndexedLines(page.itemLines);
  }

  findMatches(query: PriceQuery): PriceMatch[] {
    let lineIndexes = this.searchLines.findLines(query.words, query.limit);
    if (lineIndexes.length === query.limit) {
      // The scan stopped at `limit`, and a code match may lie beyond it.
      lineIndexes = union(
        lineIndexes,
        this.searchLines.findLines([`\n${query.codePrefix} `], query.limit),
      );
    }
    return lineIndexes.map(lineIndex => {
      const text = this.searchLines.getLine(lineIndex);
      return { page: this, lineIndex, rank: rankMatch(text, query), textLength: text.length };
    });
  }

  getItem(lineIndex: number): PriceSearchResult {
    const [code, description, unit, cost]: PriceTuple = JSON.parse(
      this.itemLines.getLine(lineIndex),
    );
    const { editionId, supplierId } = this.edition;
    const id = buildPriceItemId(editionId, this.startIndex + lineIndex);
    return { id, supplierId, code, description, unit, cost: cost ?? null };
  }
}
