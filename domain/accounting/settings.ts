import { z } from 'zod';
import * as field from '../core/fields';
import type { Row } from '../records/collections';

export const exportKinds = ['invoices', 'quotes'] as const;
export const exportFormats = ['plain', 'xero', 'quickbooks', 'myob'] as const;
export const dateOrders = ['dmy', 'mdy', 'ymd'] as const;

export type ExportKind = (typeof exportKinds)[number];
export type ExportFormat = (typeof exportFormats)[number];

/** Each format has its own settings. */
export const exportSettings = z.strictObject({
  accountCode: field.requiredText(40),
  dateOrder: z.enum(dateOrders),
  /** The accounting package's name for each tax rate. */
  taxNames: z
    .array(z.strictObject({ rate: field.taxPercent, name: field.requiredText(60) }))
    .max(200),
});
export type ExportSettings = z.output<typeof exportSettings>;

type Region = Pick<Row<'business'>, 'currency' | 'locale' | 'taxLabel'>;
type TaxNamePair = [taxed: string, taxFree: string];

function getDefaultTaxName(format: ExportFormat, region: Region, rate: string): string {
  const namesByCurrency: Record<ExportFormat, Record<string, TaxNamePair>> = {
    plain: {},
    xero: {
      AUD: ['GST on Income', 'GST Free Income'],
      NZD: [`${rate}% GST on Income`, 'No GST'],
      GBP: [`${rate}% (VAT on Income)`, 'No VAT'],
    },
    quickbooks: { AUD: ['GST', 'GST free'] },
    myob: { AUD: ['GST', 'FRE'] },
  };
  const names = namesByCurrency[format][region.currency];
  return names?.[rate === '0' ? 1 : 0] ?? `${region.taxLabel} ${rate}%`;
}

/** Fills the gaps in `stored` with defaults, including a tax name for each of `rates`. */
export function resolveExportSettings(
  format: ExportFormat,
  region: Region,
  rates: string[],
  stored?: ExportSettings,
): ExportSettings {
  const localDateOrder = region.locale === 'en-US' ? 'mdy' : 'dmy';
  return {
    accountCode: stored?.accountCode ?? (format === 'myob' ? '4-1000' : '200'),
    dateOrder: stored?.dateOrder ?? (format === 'plain' ? 'ymd' : localDateOrder),
    taxNames: rates.map(
      rate =>
        stored?.taxNames.find(taxName => taxName.rate === rate) ?? {
          rate,
          name: getDefaultTaxName(format, region, rate),
        },
    ),
  };
}
