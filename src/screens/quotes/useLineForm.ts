import { omit, pick } from 'es-toolkit';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { lineWrites } from '@jobwren/domain/lines/operations';
import { lineItems } from '@jobwren/domain/lines/records';
import { lineAmount, priceFromMargin, priceFromSell } from '@jobwren/domain/money/pricing';
import type { Row } from '@jobwren/domain/records/collections';
import { useBusiness } from '../../hooks/business';
import { useEntryForm } from '../../hooks/forms';
import { usePerform } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';

type Line = Row<'lineItems'>;
type Lead = 'marginPct' | 'sell';

const MONEY = ['cost', 'marginPct', 'sell'] as const;
const read = (name: (typeof MONEY)[number] | 'qty', typed: unknown) =>
  lineItems.editable[name].safeParse(typed).data;

/** A line's form, in which margin and sell follow each other. The one typed last is the one sent. */
export function useLineForm(parent: Pick<Line, 'parentType' | 'parentId'>, line?: Line) {
  const [perform, go] = [usePerform(), useGo()];
  const [seenVersion] = useState(line?.version);
  const unpriced = { cost: '', marginPct: useBusiness().defaultMargin, sell: '' };
  const priced = line && !line.needsPrice ? line : undefined;
  const form = useEntryForm({
    initial: {
      ...pick(line ?? { kind: 'material' as const, description: '', qty: '1', unit: '' }, [
        'kind',
        'description',
        'qty',
        'unit',
      ]),
      ...pick(priced ?? unpriced, MONEY),
      leads: (priced?.marginPct === null ? 'sell' : 'marginPct') as Lead,
    },
    draftKey: `lineItems/${line?.id ?? parent.parentId}`,
    async submit(values, changed) {
      const price = MONEY.some(name => name in changed) && {
        cost: values.cost || '0',
        [values.leads]: values[values.leads],
      };
      const rest = omit(line ? changed : values, [...MONEY, 'leads']);
      await (line
        ? perform(lineWrites.update, { ...rest, ...price, id: line.id }, seenVersion)
        : perform(lineWrites.create, { ...rest, ...price, ...parent, id: uuid() }));
      go.goBack();
    },
  });

  function follow(leads = form.values().leads) {
    const values = form.values();
    const [cost, typed] = [read('cost', values.cost || '0'), read(leads, values[leads])];
    form.set({ leads });
    if (cost && typed) {
      form.set(
        leads === 'sell'
          ? pick(priceFromSell(cost, typed), ['marginPct'])
          : pick(priceFromMargin(cost, typed), ['sell']),
      );
    }
  }

  const [qty, sell] = [read('qty', form.watch('qty')), read('sell', form.watch('sell'))];
  return { form, follow, amount: qty && sell && lineAmount(qty, sell) };
}
