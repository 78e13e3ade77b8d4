import { useTranslation } from 'react-i18next';
import { addKitToJob, addKitToQuote, kitQuantity } from '@jobwren/domain/kits/addKit';
import { getCurrentPrice, isAddedToJob, multiplyQuantity } from '@jobwren/domain/kits/pricing';
import { cents, sum } from '@jobwren/domain/money/decimal';
import { lineAmount } from '@jobwren/domain/money/pricing';
import type { Row } from '@jobwren/domain/records/collections';
import { Banner, Facts, Surface, Waiting } from '../../components/common';
import { ChoiceField, FormPage, TextField } from '../../components/form';
import { useBusiness, useFormats } from '../../hooks/business';
import { useLines } from '../../hooks/documents';
import { flash } from '../../hooks/feedback';
import { useEntryForm } from '../../hooks/forms';
import { useKits, useListedPrices, type PriceLookup } from '../../hooks/kits';
import { usePerform, useRecord } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';
import { formatContents } from './formatContents';
import { KitPreview } from './KitPreview';

export function AddKitScreen({ route: { params }, navigation }: ScreenProps<'AddKit'>) {
  const { t } = useTranslation();
  const [perform, business, { money }] = [usePerform(), useBusiness(), useFormats()];
  const isJob = 'jobId' in params;
  const id = isJob ? params.jobId : params.quoteId;
  const [quote, job] = [useRecord('quotes', id), useRecord('jobs', id)];
  const kits = useKits();
  const form = useEntryForm({
    initial: { kitId: '', qty: '1' },
    async submit(values) {
      const input = { ...values, id, listedPrices: lookup.prices };
      await perform(isJob ? addKitToJob : addKitToQuote, input);
      flash(t('kits.add.added'));
      navigation.goBack();
    },
  });
  const kitId = form.watch('kitId');
  const kitQty = kitQuantity.safeParse(form.watch('qty')).data ?? '0';
  const kitLines = useLines(kitId);
  const addedLines = isJob ? kitLines.filter(isAddedToJob) : kitLines;
  const lookup: PriceLookup = useListedPrices(addedLines);

  function previewLine(line: Row<'lineItems'>): Row<'lineItems'> {
    const listedCost = lookup.prices.find(({ lineId }) => lineId === line.id)?.cost;
    const price = getCurrentPrice(line, { listedCost, business, quote });
    const qty = multiplyQuantity(line.qty, kitQty);
    return { ...line, ...price, qty, amount: lineAmount(qty, price.sell) };
  }
  const lines = addedLines.map(previewLine);
  const subtotal = money(cents(sum(lines.map(line => line.amount))));

  return (
    <FormPage
      form={form}
      title={t('kits.add.title')}
      subtitle={(quote ?? job)?.title}
      submitLabel={(isJob ? addKitToJob : addKitToQuote).title}
      footer={
        lines.length > 0 &&
        !lookup.isLoading && (
          <Facts facts={[{ label: t('kits.add.subtotal'), value: subtotal, strong: true }]} />
        )
      }
    >
      <Surface>
        <ChoiceField
          {...form.field('kitId')}
          label={t('kits.kit')}
          options={kits.map(kit => ({
            value: kit.id,
            label: kit.name,
            detail: formatContents(kit),
          }))}
        />
        <TextField
          {...form.field('qty')}
          label={t('kits.add.qty')}
          hint={t('kits.add.qtyHint')}
          kind="decimal"
        />
      </Surface>
      {addedLines.length < kitLines.length && <Banner text={t('kits.add.labourOmitted')} />}
      {lookup.isLoading ? (
        <Waiting />
      ) : (
        <KitPreview kitId={kitId} kitQty={kitQty} lines={lines} lookup={lookup} />
      )}
    </FormPage>
  );
}
