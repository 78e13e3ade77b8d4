import type { Knex } from 'knex';
import * as people from '../migrations/001_people';
import * as sync from '../migrations/002_sync';
import * as sales from '../migrations/003_sales';
import * as work from '../migrations/004_work';
import * as notices from '../migrations/005_notices';
import * as purchasing from '../migrations/006_purchasing';
import * as quotes from '../migrations/007_quotes';
import * as jobs from '../migrations/008_jobs';
import * as schedule from '../migrations/009_schedule';
import * as files from '../migrations/010_files';
import * as location from '../migrations/011_location';
import * as invoices from '../migrations/012_invoices';
import * as reports from '../migrations/013_reports';
import * as indexes from '../migrations/014_indexes';
import * as timeTotals from '../migrations/015_time_totals';
import * as repeatsAndSignatures from '../migrations/016_repeats_and_signatures';
import * as quoteLinksAndFollowUps from '../migrations/017_quote_links_and_follow_ups';
import * as kitsAndVariations from '../migrations/018_kits_and_variations';
import * as refusedWrites from '../migrations/019_refused_writes';
import * as searchTexts from '../migrations/020_search_texts';
import * as codeAddresses from '../migrations/021_code_addresses_and_automatic_history';
import * as listIndexes from '../migrations/022_list_indexes';

// Listed here, and not read from a folder, because the server is built into one file.
const migrations: Record<string, Pick<Knex.Migration, 'up'>> = {
  '001_people': people,
  '002_sync': sync,
  '003_sales': sales,
  '004_work': work,
  '005_notices': notices,
  '006_purchasing': purchasing,
  '007_quotes': quotes,
  '008_jobs': jobs,
  '009_schedule': schedule,
  '010_files': files,
  '011_location': location,
  '012_invoices': invoices,
  '013_reports': reports,
  '014_indexes': indexes,
  '015_time_totals': timeTotals,
  '016_repeats_and_signatures': repeatsAndSignatures,
  '017_quote_links_and_follow_ups': quoteLinksAndFollowUps,
  '018_kits_and_variations': kitsAndVariations,
  '019_refused_writes': refusedWrites,
  '020_search_texts': searchTexts,
  '021_code_addresses_and_automatic_history': codeAddresses,
  '022_list_indexes': listIndexes,
};

type Entry = [name: string, migration: Pick<Knex.Migration, 'up'>];

export const migrationSource: Knex.MigrationSource<Entry> = {
  getMigrations: async () => Object.entries(migrations),
  getMigrationName: ([name]) => name,
  getMigration: async ([, { up }]) => ({
    up,
    down: () => Promise.reject(new Error('Migrations only go forward. Restore a backup instead.')),
  }),
};

/** Holds an advisory lock, because Knex fails instead of waiting when two processes start together. */
export async function migrate(db: Knex): Promise<void> {
  await db.transaction(async lockHolder => {
    await lockHolder.raw("select pg_advisory_xact_lock(hashtext('jobwren migrations'))");
    await db.migrate.latest({ migrationSource });
  });
}
