import { isEqual, omit, pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { getUsualLabourPrice } from '@jobwren/domain/lines/labourPrice';
import { lineWrites } from '@jobwren/domain/lines/operations';
import { getDefaultMargin } from '@jobwren/domain/lines/price';
import { lineKinds } from '@jobwren/domain/lines/records';
import type { PriceSearchResult } from '@jobwren/domain/purchasing/priceItems';
import type { Row } from '@jobwren/domain/records/collections';
import { useBusiness, useIsOffice, useStaff } from '../../../hooks/business';
import { useEntryForm } from '../../../hooks/forms';
import { usePerform, useRecord } from '../../../hooks/local';
import { getDerivedField, getPriceInput, PRICE_FIELDS, type TypedPrice } from './typedPrice';

type Line = Row<'lineItems'>;
export type LineParent = Pick<Line, 'parentType' | 'parentId'>;

const BLANK_DETAILS = {
  description: '',
  qty: '1',
  unit: '',
  code: '',
  supplierId: null,
  priceItemId: null,
  taxRate: null,
};
const DETAIL_FIELDS = ['kind', ...Object.keys(BLANK_DETAILS)] as DetailField[];
type DetailField = 'kind' | keyof typeof BLANK_DETAILS;
type LineValues = Pick<Line, DetailField> & TypedPrice;

export const canHaveSupplier = (kind: Line['kind']) => kind === 'material' || kind === 'sundry';

/** Labour is sold at a rate, so its sell price stays when its cost changes. */
const getTypedPrice = (line: Line): TypedPrice => ({
  ...pick(line, PRICE_FIELDS),
  lastEdited: line.marginPct === null || line.kind === 'labour' ? 'sell' : 'marginPct',
});

interface LineFormOptions {
  parent: LineParent;
  /** The line to edit. Without one, the form adds a line of `initialKind`. */
  line?: Line;
  initialKind: Line['kind'];
  onSaved(kind: Line['kind']): void;
}

export function useLineForm({ parent, line, initialKind, onSaved }: LineFormOptions) {
  const { t } = useTranslation();
  const [perform, business, seesMoney] = [usePerform(), useBusiness(), useIsOffice()];
  const quote = useRecord('quotes', parent.parentId);
  const getDefaultUnit = (kind: string) => (kind === 'labour' ? t('common.hourUnit') : '');
  const defaultMargin = getDefaultMargin(initialKind, business, quote);
  const labourPrice = getUsualLabourPrice(useStaff());

  function getDefaultPrice(kind: Line['kind']): TypedPrice {
    if (kind === 'labour' && labourPrice) {
      // No margin means no known cost, as for the office, which does not see cost rates.
      const cost = labourPrice.marginPct === null ? '' : labourPrice.cost;
      return { ...labourPrice, cost, lastEdited: 'sell' };
    }
    const marginPct = getDefaultMargin(kind, business, quote);
    return { cost: '', marginPct, sell: '', lastEdited: 'marginPct' };
  }

  const form = useEntryForm<LineValues>({
    initial: {
      ...(line
        ? pick(line, DETAIL_FIELDS)
        : { ...BLANK_DETAILS, kind: initialKind, unit: getDefaultUnit(initialKind) }),
      ...(line && !line.needsPrice ? getTypedPrice(line) : getDefaultPrice(initialKind)),
    },
    draftKey: `lineItems/${line?.id ?? parent.parentId}`,
    async submit(values, changed) {
      const isPrefilled = (!line || line.needsPrice) && values.sell !== '';
      const isPriceChanged =
        seesMoney && (isPrefilled || PRICE_FIELDS.some(name => name in changed));
      const input = {
        ...omit(changed, [...PRICE_FIELDS, 'lastEdited']),
        ...(isPriceChanged && getPriceInput(values)),
      };
      const required = pick(values, ['kind', 'description', 'unit']);
      await (line
        ? perform(lineWrites.update, { ...input, id: line.id }, line.version)
        : perform(lineWrites.create, { ...required, ...input, ...parent, id: uuid() }));
      onSaved(values.kind);
    },
  });

  function updateDerivedField(lastEdited = form.values().lastEdited) {
    form.set({ lastEdited, ...getDerivedField({ ...form.values(), lastEdited }) });
  }

  function applyKindDefaults() {
    const { kind, unit } = form.values();
    if (unit === '' || unit === t('common.hourUnit')) {
      form.set({ unit: getDefaultUnit(kind) });
    }
    if (!canHaveSupplier(kind)) {
      form.set({ supplierId: null, code: '', priceItemId: null });
    }
    const price = pick(form.values(), ['cost', 'sell']);
    const isPriceUntouched = lineKinds.some(other =>
      isEqual(price, pick(getDefaultPrice(other), ['cost', 'sell'])),
    );
    if (seesMoney && isPriceUntouched && (!line || line.needsPrice)) {
      form.set(getDefaultPrice(kind));
    }
  }

  function applyPriceItem(item: PriceSearchResult) {
    form.set({
      ...pick(item, ['description', 'unit', 'code', 'supplierId']),
      priceItemId: item.id,
    });
    if (item.cost !== null) {
      form.set({ cost: item.cost, marginPct: form.values().marginPct || defaultMargin });
      updateDerivedField('marginPct');
    }
  }

  function applyEarlierLine(earlier: Line) {
    form.set({
      ...pick(earlier, ['description', 'unit', 'code', 'supplierId', 'priceItemId', 'taxRate']),
      ...pick(earlier, PRICE_FIELDS),
      lastEdited: 'sell',
    });
  }

  return { ...form, updateDerivedField, applyKindDefaults, applyPriceItem, applyEarlierLine };
}

export type LineForm = ReturnType<typeof useLineForm>;

/** Unlike `form.watch`, this re-renders only the calling component on a keystroke. */
export function useLineValue<Name extends keyof LineValues>(
  form: LineForm,
  name: Name,
): LineValues[Name] {
  return useWatch(form.field(name));
}
