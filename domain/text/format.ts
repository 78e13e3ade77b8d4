import { memoize, once } from 'es-toolkit';
import { dayOf, wallTimeOf } from '../time/zone';

interface Region {
  locale: string;
  currency: string;
  timeZone: string;
}

/** Keeps a date or a time on one line. */
const NO_BREAK_SPACE = '\u00a0';

const COMPACT_UNITS = [
  { divisor: 1e9, suffix: 'B' },
  { divisor: 1e6, suffix: 'M' },
  { divisor: 1e3, suffix: 'k' },
];

function buildFormats({ locale, currency, timeZone }: Region) {
  const numbers = (options: Intl.NumberFormatOptions) => {
    const getFormat = once(() => new Intl.NumberFormat(locale, options));
    return (value: string | number) => getFormat().format(Number(value));
  };
  // Intl only ever sees UTC here; the zone has been applied already.
  const dates = (options: Intl.DateTimeFormatOptions) => {
    const getFormat = once(() => new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }));
    return (dayOrInstant: string) => {
      const wall = dayOrInstant.includes('T')
        ? `${dayOf(dayOrInstant, timeZone)}T${wallTimeOf(dayOrInstant, timeZone)}`
        : `${dayOrInstant}T00:00`;
      return getFormat()
        .format(new Date(`${wall}:00Z`))
        .replace(/\s/g, NO_BREAK_SPACE);
    };
  };
  const inCurrency = { style: 'currency', currency, minimumFractionDigits: 2 } as const;
  const shortMoney = numbers({ ...inCurrency, minimumFractionDigits: 0, maximumFractionDigits: 1 });
  const day = dates({ weekday: 'short', day: 'numeric', month: 'short' });
  const time = dates({ hour: 'numeric', minute: '2-digit' });
  const dayAndTime = (instant: string) => `${day(instant)}, ${time(instant)}`;

  return {
    money: numbers({ ...inCurrency, maximumFractionDigits: 2 }),
    /** For example "$12.4k". Hermes on iOS does not support Intl's compact notation. */
    compactMoney(value: string | number) {
      const amount = Math.round(Number(Number(value).toPrecision(3)));
      const unit = COMPACT_UNITS.find(({ divisor }) => Math.abs(amount) >= divisor);
      return unit ? shortMoney(amount / unit.divisor) + unit.suffix : shortMoney(amount);
    },
    currencySymbol: shortMoney(0).replace('0', '').trim(),
    unitPrice: numbers({ ...inCurrency, maximumFractionDigits: 6 }),
    number: numbers({ maximumFractionDigits: 4 }),
    hours: numbers({ maximumFractionDigits: 2 }),
    date: dates({ day: 'numeric', month: 'short', year: 'numeric' }),
    dayAndMonth: dates({ day: 'numeric', month: 'short' }),
    dayOfMonth: dates({ day: 'numeric' }),
    month: dates({ month: 'short' }),
    monthAndYear: dates({ month: 'short', year: 'numeric' }),
    year: dates({ year: 'numeric' }),
    weekday: dates({ weekday: 'short' }),
    longWeekday: dates({ weekday: 'long' }),
    hour: dates({ hour: 'numeric' }),
    day,
    time,
    dayAndTime,
    span(start: string, end: string | null) {
      if (!end) {
        return dayAndTime(start);
      }
      const sameDay = dayOf(start, timeZone) === dayOf(end, timeZone);
      return `${dayAndTime(start)} – ${sameDay ? time(end) : dayAndTime(end)}`;
    },
  };
}

export type Formats = ReturnType<typeof buildFormats>;

/** Money and dates as this business reads them, on screen and on paper alike. */
export const formatsFor: (region: Region) => Formats = memoize(buildFormats, {
  getCacheKey: region => `${region.locale} ${region.currency} ${region.timeZone}`,
});
