import { createInstance } from 'i18next';
import { acceptance } from './acceptance';
import { auth } from './auth';
import { common } from './common';
import { files } from './files';
import { followUps } from './followUps';
import { imports } from './imports';
import { invoices } from './invoices';
import { jobs } from './jobs';
import { kits } from './kits';
import { location } from './location';
import { proof } from './proof';
import { purchasing } from './purchasing';
import { quotes } from './quotes';
import { reports } from './reports';
import { repeats } from './repeats';
import { sales } from './sales';
import { schedule } from './schedule';
import { timesheets } from './timesheets';
import { variations } from './variations';

const english = {
  acceptance,
  auth,
  common,
  files,
  followUps,
  imports,
  invoices,
  jobs,
  kits,
  location,
  proof,
  purchasing,
  quotes,
  reports,
  repeats,
  sales,
  schedule,
  timesheets,
  variations,
};

type Paths<T> = {
  [K in keyof T & string]: T[K] extends string ? K : `${K}.${Paths<T[K]>}`;
}[keyof T & string];
export type TextKey = Paths<typeof english>;
export type TextValues = Record<string, string | number>;

const catalogue = createInstance();
catalogue.init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Words that the phone and the server share: refusals, history notes, documents and mail. */
export const say = catalogue.t as unknown as (key: TextKey, values?: TextValues) => string;
