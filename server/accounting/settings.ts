import { uniq } from 'es-toolkit';
import type { Knex } from 'knex';
import { z } from 'zod';
import { officeStaff } from '@jobwren/domain/access/roles';
import {
  exportFormats,
  exportSettings,
  resolveExportSettings,
  type ExportFormat,
  type ExportSettings,
} from '@jobwren/domain/accounting/settings';
import type { Row } from '@jobwren/domain/records/collections';
import { route } from '../http/route';
import { needed } from '../mail/letter';
import type { Services } from '../services';

/** Returns the settings of `format`, with a tax name for each of `rates`. */
export async function loadExportSettings(
  db: Knex,
  business: Row<'business'>,
  format: ExportFormat,
  rates: string[],
): Promise<ExportSettings> {
  const stored = await db('export_settings')
    .where({ business_id: business.id, format })
    .first({ accountCode: 'account_code', dateOrder: 'date_order', taxNames: 'tax_names' });
  return resolveExportSettings(format, business, rates, stored);
}

/** Steps through the index from each rate to the next, where `distinct` would read every row. */
const selectDistinctRates = (rows: string) => `(
  with recursive rates (rate) as (
    select min(tax_rate) from ${rows} and tax_rate is not null
    union all
    select (select min(tax_rate) from ${rows} and tax_rate > rate) from rates where rate is not null
  )
  select rate from rates where rate is not null)`;

/** Returns the business's rate, 0 and every other rate on an invoice, highest first. */
async function loadTaxRates(db: Knex, business: Row<'business'>): Promise<string[]> {
  const { rows } = await db.raw<{ rows: { rate: string }[] }>(
    `${selectDistinctRates('invoices where business_id = :businessId')} union
     ${selectDistinctRates("line_items where business_id = :businessId and parent_type = 'invoice'")}`,
    { businessId: business.id },
  );
  const rates = uniq([business.taxRate, '0', ...rows.map(row => row.rate)]);
  return rates.sort((first, second) => Number(second) - Number(first));
}

export function createExportSettingsRoutes({ db, ledger }: Services) {
  const pathParameters = { format: z.enum(exportFormats) };

  async function getSettings(businessId: string, format: ExportFormat) {
    const business = await needed(ledger.recordsOf({ businessId }), 'business', businessId);
    return loadExportSettings(db, business, format, await loadTaxRates(db, business));
  }

  return [
    route({
      route: 'GET /exports/settings/:format',
      title: 'The account code, tax names and date order of an export layout',
      roles: officeStaff,
      input: z.strictObject(pathParameters),
      output: exportSettings,
      handle: ({ actor, input }) => getSettings(actor.businessId, input.format),
    }),
    route({
      route: 'PATCH /exports/settings/:format',
      title: 'Edit the settings of an export layout',
      roles: officeStaff,
      input: exportSettings.partial().extend(pathParameters),
      output: exportSettings,
      async handle({ actor: { businessId }, input: { format, ...edits } }) {
        const settings = { ...(await getSettings(businessId, format)), ...edits };
        await db('export_settings')
          .insert({
            business_id: businessId,
            format,
            account_code: settings.accountCode,
            date_order: settings.dateOrder,
            tax_names: JSON.stringify(settings.taxNames),
          })
          .onConflict(['business_id', 'format'])
          .merge();
        return getSettings(businessId, format);
      },
    }),
  ];
}
