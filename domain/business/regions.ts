/** Starting values for a new business. Each can be changed in its settings. */
export const regions = {
  AUD: { locale: 'en-AU', taxLabel: 'GST', taxRate: '10', zones: /^Australia\// },
  NZD: { locale: 'en-NZ', taxLabel: 'GST', taxRate: '15', zones: /^Pacific\/(Auckland|Chatham)/ },
  GBP: { locale: 'en-GB', taxLabel: 'VAT', taxRate: '20', zones: /^Europe\/London/ },
  EUR: { locale: 'en-IE', taxLabel: 'VAT', taxRate: '', zones: /^Europe\// },
  CAD: {
    locale: 'en-CA',
    taxLabel: 'GST/HST',
    taxRate: '',
    zones: /Toronto|Vancouver|Edmonton|Winnipeg|Halifax/,
  },
  USD: { locale: 'en-US', taxLabel: 'Sales tax', taxRate: '', zones: /^America\// },
  ZAR: { locale: 'en-ZA', taxLabel: 'VAT', taxRate: '15', zones: /^Africa\/Johannesburg/ },
};

export const currencies = Object.keys(regions) as (keyof typeof regions)[];

const all = currencies.map(currency => ({ currency, ...regions[currency] }));

export const regionOfZone = (zone: string) =>
  all.find(region => region.zones.test(zone)) ?? { currency: 'AUD', ...regions.AUD };

export const localeOfCurrency = (currency: string) =>
  all.find(region => region.currency === currency)?.locale ?? 'en-GB';
