import { z } from 'zod';
import { exact, readTypedNumber, withPlaces } from '../money/decimal';
import { say } from '../text/say';

// Field types that every form and route shares. Each takes a value as people type it.

/** Tidies a value before its schema sees it, and keeps the schema's types. */
function tidied<T>(tidy: (value: unknown) => unknown, schema: z.ZodType<T>) {
  return z.preprocess(tidy, schema) as z.ZodType<T, T>;
}

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/gu;
const clean = (value: unknown) =>
  typeof value === 'string' ? value.replace(UNSTORABLE, '').trim() : value;
const cleanOrEmpty = (value: unknown) => (value === null ? '' : clean(value));

export const LONG_TEXT = 20_000;

export const requiredText = (limit = 200) => tidied(clean, z.string().min(1).max(limit));
export const text = (limit = 200) => tidied(cleanOrEmpty, z.string().max(limit)).default('');
export const flag = (initial = false) => z.boolean().default(initial);

/** Left out, null and an empty box all mean "none". */
export const optional = <T>(schema: z.ZodType<T>) =>
  tidied(value => (clean(value) === '' ? null : value), schema.nullable()).default(null);

const address = z.string().max(254).toLowerCase();
const isEmail = (value: string) => z.regexes.html5Email.test(value) && /@.+\./.test(value);
export const email = tidied(clean, address.refine(isEmail, say('common.field.email')));
export const emailOrEmpty = tidied(
  cleanOrEmpty,
  address.refine(value => value === '' || isEmail(value), say('common.field.email')),
).default('');

export const id = z.guid(say('common.field.choose')).toLowerCase();
export const ids = (limit = 200) =>
  z
    .array(id)
    .max(limit)
    .overwrite(list => [...new Set(list)])
    .default([]);

const inLivingYears = (value: string) => value >= '1970' && value < '2200';
export const date = z.iso
  .date({ error: say('common.field.date'), abort: true })
  .refine(inLivingYears, say('common.field.date'));
export const instant = z.iso
  .datetime({ offset: true, error: say('common.field.instant'), abort: true })
  .refine(inLivingYears, say('common.field.instant'))
  .overwrite(value => new Date(value).toISOString());

interface DecimalLimits {
  places: number;
  /** Decimals that are always written, such as the cents of an amount. */
  shown?: number;
  min?: number;
  max: number;
}

function decimal({ places, shown = 0, min = 0, max }: DecimalLimits) {
  return tidied(
    readTypedNumber,
    z
      .string()
      .regex(/^-?\d{1,30}(\.\d{1,30})?$/, { error: say('common.field.number'), abort: true })
      .refine(
        value => exact(value).decimalPlaces() <= places,
        say('common.field.places', { limit: places }),
      )
      .refine(value => exact(value).gte(min), say('common.field.tooSmall', { limit: min }))
      .refine(value => exact(value).lte(max), say('common.field.tooLarge', { limit: max }))
      .overwrite(value => withPlaces(value, shown)),
  );
}

export const MOST_MONEY = 999_999_999;
export const money = decimal({ places: 2, shown: 2, max: MOST_MONEY });
export const signedMoney = decimal({ places: 2, shown: 2, min: -MOST_MONEY, max: MOST_MONEY });
export const storedTotal = signedMoney.default('0.00');
export const unitCost = decimal({ places: 6, shown: 2, max: MOST_MONEY });
export const unitSell = decimal({ places: 4, shown: 2, min: -MOST_MONEY, max: MOST_MONEY });
export const quantity = decimal({ places: 4, max: 9_999_999 });
export const taxPercent = decimal({ places: 4, max: 100 });
export const marginPercent = decimal({ places: 4, min: -100, max: 1_000_000 });

export const whole = (min: number, max: number) =>
  tidied(
    value => (typeof value === 'string' && value.trim() ? Number(readTypedNumber(value)) : value),
    z
      .number(say('common.field.whole'))
      .int(say('common.field.whole'))
      .min(min, say('common.field.tooSmall', { limit: min }))
      .max(max, say('common.field.tooLarge', { limit: max })),
  );
export const counter = z.number().int().default(0);
/** Sorts a list. Fractions let one item move without renumbering the others. */
export const position = z.number().min(-1e15).max(1e15).default(0);

export const pin = {
  lat: optional(z.number().min(-90).max(90)),
  lng: optional(z.number().min(-180).max(180)),
};
