import { chunk, range } from 'es-toolkit';
import type { EditionPage } from '@jobwren/domain/purchasing/priceItems';
import type { Storage } from '../../device/device';
import { Signal } from '../../utils/signal';
import { keysUnder, readJson } from '../storedJson';
import { SearchablePage } from './searchablePage';

export interface StoredEdition {
  supplierId: string;
  editionId: string;
  hasCosts: boolean;
  pageCount: number;
  /** The `startIndex` of the next page to download, or null once the edition is complete. */
  nextIndex: number | null;
}

const MANIFEST_KEY = 'priceEditions';
const PAGE_KEY_PREFIX = 'pricePages/';
const PRELOAD_CONCURRENCY = 4;

const getEditionKey = ({ editionId, hasCosts }: StoredEdition) => `${editionId}/${hasCosts}`;
const getPageKey = (edition: StoredEdition, pageIndex: number) =>
  `${PAGE_KEY_PREFIX}${getEditionKey(edition)}/${pageIndex}`;
const listPageKeys = (edition: StoredEdition) =>
  range(edition.pageCount).map(pageIndex => getPageKey(edition, pageIndex));

export const isComplete = (edition: StoredEdition) => edition.nextIndex === null;

/** The price list editions on this phone. Pages are read when a search opens, never at start-up. */
export class EditionStore {
  editions: StoredEdition[] = [];
  readonly changed = new Signal();
  private readonly pageCache = new Map<string, Promise<SearchablePage | undefined>>();
  // Initially true: the previous run may have been killed before it removed them.
  private mayHaveOrphanedPages = true;

  constructor(private readonly storage: Storage) {}

  async open(): Promise<void> {
    this.editions = (await readJson(this.storage, MANIFEST_KEY)) ?? [];
  }

  /** Resolves to undefined if the edition has been deleted meanwhile. */
  loadPage(edition: StoredEdition, pageIndex: number): Promise<SearchablePage | undefined> {
    const key = getPageKey(edition, pageIndex);
    const page = this.pageCache.get(key) ?? this.readPage(edition, key);
    this.pageCache.set(key, page);
    return page;
  }

  async preloadPages(): Promise<void> {
    for (const edition of this.editions.filter(isComplete)) {
      for (const pageIndexes of chunk(range(edition.pageCount), PRELOAD_CONCURRENCY)) {
        // A failed read is repeated, and reported, by the search that needs the page.
        await Promise.allSettled(pageIndexes.map(pageIndex => this.loadPage(edition, pageIndex)));
      }
    }
  }

  /** Writes the page before the manifest, so a kill in between only repeats one download. */
  async appendPage(edition: StoredEdition, page: EditionPage): Promise<void> {
    await this.storage.setItem(getPageKey(edition, edition.pageCount), JSON.stringify(page));
    await this.saveManifest([
      ...this.editions.filter(other => getEditionKey(other) !== getEditionKey(edition)),
      { ...edition, pageCount: edition.pageCount + 1, nextIndex: page.nextIndex },
    ]);
  }

  /** Deletes every stored edition that is not in `editions`. */
  async retainEditions(editions: StoredEdition[]): Promise<void> {
    if (editions.length < this.editions.length) {
      await this.saveManifest(editions);
      this.mayHaveOrphanedPages = true;
    }
    if (this.mayHaveOrphanedPages) {
      await this.removeOrphanedPages();
      this.mayHaveOrphanedPages = false;
    }
  }

  private async readPage(edition: StoredEdition, key: string) {
    try {
      const page = await readJson<EditionPage>(this.storage, key);
      return page && new SearchablePage(edition, page);
    } catch (error) {
      this.pageCache.delete(key);
      throw error;
    }
  }

  private async removeOrphanedPages(): Promise<void> {
    const retainedKeys = new Set(this.editions.flatMap(listPageKeys));
    const storedKeys = await keysUnder(this.storage, PAGE_KEY_PREFIX);
    const obsoleteKeys = storedKeys.filter(key => !retainedKeys.has(key));
    await this.storage.removeMany(obsoleteKeys);
    obsoleteKeys.forEach(key => this.pageCache.delete(key));
  }

  private async saveManifest(editions: StoredEdition[]): Promise<void> {
    await this.storage.setItem(MANIFEST_KEY, JSON.stringify(editions));
    this.editions = editions;
    this.changed.emit();
  }
}
