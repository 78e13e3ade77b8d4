import { escapeRegExp } from 'es-toolkit';
import type { Knex } from 'knex';
import { z } from 'zod';
import { roles } from '@jobwren/domain/access/roles';
import { sights } from '@jobwren/domain/access/sights';
import { nameOf } from '@jobwren/domain/operations/context';
import { collections } from '@jobwren/domain/records/collections';
import { searchedFields, type SearchedKind } from '@jobwren/domain/search/fields';
import {
  IGNORED_CHARACTERS,
  parseSearchTerms,
  searchKinds,
  type SearchKind,
  type SearchTerm,
} from '@jobwren/domain/search/terms';
import { sqlName } from '../db/tables';
import { route, type Route } from '../http/route';
import { listInput, listRecords, type PageSource } from '../records/listing';
import { selectPage } from '../records/pageQuery';
import type { Services } from '../services';

const isDigit = (character = '') => /\d/.test(character);

/**
 * A regular expression for `word` that skips ignored characters and a number's zero padding.
 * Matching it is much faster than removing those from every row.
 */
function buildWordPattern(word: string): string {
  const characters = [...word.normalize('NFD').replace(IGNORED_CHARACTERS, '')];
  return characters
    .map((character, index) => {
      const startsNumber = isDigit(character) && !isDigit(characters[index - 1]);
      return (startsNumber ? '0*' : '') + escapeRegExp(character);
    })
    .join(`${IGNORED_CHARACTERS.source}*`);
}

/** Separates accents from their letters. ASCII text skips `normalize`, which is slow. */
const buildDecomposedSql = (column: string) =>
  `case when octet_length(${column}) = length(${column}) then ${column}
     else normalize(${column}, nfd) end`;

/** The condition that a row of `kind`, or a record that it references, matches `term`. */
function buildMatchSql(kind: SearchedKind, term: SearchTerm): string {
  const { textFields, hasPhone, references } = searchedFields[kind];
  const conditions = Object.entries(references).map(
    ([foreignKey, referencedKind]) =>
      `${sqlName(foreignKey)} in (select id from ${sqlName(referencedKind)}
         where business_id = :businessId and ${buildMatchSql(referencedKind, term)})`,
  );
  conditions.push(...textFields.map(field => `${buildDecomposedSql(sqlName(field))} ~* :pattern`));
  if (hasPhone && term.phoneDigits) {
    conditions.push('phone ~ :phonePattern');
  }
  return `(${conditions.join(' or ')})`;
}

/** A client also matches by its sites. */
const buildClientMatchSql = (term: SearchTerm) =>
  `(${buildMatchSql('clients', term)} or id in (select client_id from sites
      where business_id = :businessId and ${buildMatchSql('sites', term)}))`;

const buildMatch = (db: Knex, businessId: string, kind: SearchKind, term: SearchTerm) =>
  db.raw(kind === 'clients' ? buildClientMatchSql(term) : buildMatchSql(kind, term), {
    businessId,
    pattern: buildWordPattern(term.word),
    phonePattern: [...(term.phoneDigits ?? '')].join('\\D*'),
  });

const createSearchRoute = ({ db, ledger }: Services, kind: SearchKind) =>
  route({
    route: `GET /search/${kind}`,
    title: `Find each ${nameOf(kind).thing} by name, number, phone or address, newest first`,
    roles: roles.filter(role => sights[role][kind]),
    input: listInput,
    output: z.object({ items: z.array(collections[kind].schema), next: z.string().nullable() }),
    handle({ actor, input }) {
      const source: PageSource = {
        recordsOf: () => ledger.recordsOf(actor),
        async page({ businessId }, _kind, pageQuery) {
          const query = selectPage(db, businessId, kind, pageQuery);
          for (const term of parseSearchTerms(input.q)) {
            query.where(buildMatch(db, businessId, kind, term));
          }
          return query;
        },
      };
      return listRecords(source, actor, kind, { ...input, q: '' });
    },
  });

export const createSearchRoutes = (services: Services): Route[] =>
  searchKinds.map(kind => createSearchRoute(services, kind));
