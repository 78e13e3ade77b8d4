import { deburr, words } from 'es-toolkit';
import type { ImportField, ImportKind } from '@jobwren/domain/imports/imports';

/** Patterns for normalized headers, in descending priority. */
export type ColumnRules = Partial<Record<ImportField, RegExp[]>>;

/** "UnitPrice (ex. GST)" becomes "unit price ex gst". */
export const normalizeHeader = (header: string) =>
  words(deburr(header).replace(/#/g, ' no ')).join(' ').toLowerCase();

// Retail, tax-inclusive and non-price columns are never suggested as the cost.
const NOT_A_COST =
  'retail|rrp|msrp|srp|list|sell|selling|sale|sales|gross|inc|incl|including|inclusive|included|with|' +
  'code|id|no|number|date|group|account|rate|per cent|percent|discount|qty|quantity|weight|' +
  'description|name|uom|old|previous|total|centre|center';
const buildCostPattern = (pattern: string) =>
  new RegExp(`^(?!.*\\b(${NOT_A_COST})\\b)(?!(price|cost) (per|unit)$)${pattern}`);

const ADDRESS_PREFIX = '((billing|postal|physical|mailing|street|po) )?(address )?';
const buildAddressPattern = (pattern: string) => new RegExp(`^${ADDRESS_PREFIX}(${pattern})$`);

export const columnRules: { [Kind in ImportKind]: Record<ImportField<Kind>, RegExp[]> } = {
  prices: {
    code: [
      /^((product|item|stock|supplier|part|article|order|material) ?)?code$/,
      /^((supplier|product|item) )?sku$/,
      /^(supplier )?(part|item|product|stock|cat|catalog|catalogue|article) ?(no|num|number|id|ref)$/,
      /^(ref|reference|part)$/,
    ],
    description: [
      /^((product|item|part|material|purchases?) ?)?(description|desc)$/,
      /^(short description|((product|item|part) ?)?name)$/,
      /^(long description|product|item|material|details)$/,
    ],
    unit: [/^(units?|uom|u o m|u m|units? of measure(ment)?|(price|sales|order) unit)$/, /^per$/],
    cost: [
      buildCostPattern(
        '(.*\\bcost\\b|.*\\b(trade|buy|buying|nett?|purchases?|your|wholesale|contract) ?(unit )?price\\b|(trade|nett?|buy)( ex\\w*( \\w+)?)?$)',
      ),
      buildCostPattern('.*\\b(unit)?price\\b'),
    ],
  },
  clients: {
    name: [
      /^(name|(client|customer)( ?name)?|(full|display) name)$/,
      /^(company|business|organi[sz]ation)( ?name)?$/,
    ],
    firstName: [/^(contact )?(first|given)( ?name)?$/],
    lastName: [/^(contact )?(last|family|sur)( ?name)?$/],
    contactName: [/^((primary|main) )?contact( name| person)?$/],
    email: [/^((primary|main|contact) )?e ?mails?( address)?$/],
    mobile: [/^(contact )?(mobile|cell)( phone)?( no| number)?$/],
    phone: [/^((primary|main|contact) )?(phone|telephone|tel)( no| numbers?)?$/],
    address: [
      /^((billing|postal|po) )?(address|street|street address)( 1| line 1)?$/,
      buildAddressPattern('(address|street)( 1| line 1)?'),
    ],
    addressLine2: [buildAddressPattern('(address|street) (line )?2')],
    city: [buildAddressPattern('suburb'), buildAddressPattern('city|town')],
    region: [buildAddressPattern('state|region|county|province')],
    postcode: [buildAddressPattern('post ?code|postal code|zip( code)?')],
  },
};
