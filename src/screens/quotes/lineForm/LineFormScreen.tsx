import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { lineWrites } from '@jobwren/domain/lines/operations';
import { lineKinds } from '@jobwren/domain/lines/records';
import type { Row } from '@jobwren/domain/records/collections';
import { DeleteButton, Inline, Surface } from '../../../components/common';
import { FigureStrip } from '../../../components/documents/FigureStrip';
import { ChipsField, FormPage, TextField } from '../../../components/form';
import { SupplierField } from '../../../components/purchasing/SupplierField';
import { useBusiness, useIsOffice } from '../../../hooks/business';
import { flash } from '../../../hooks/feedback';
import { useRecord } from '../../../hooks/local';
import { useGo, type ScreenProps } from '../../../hooks/navigation';
import { DescriptionFields } from './DescriptionFields';
import { PriceFields } from './PriceFields';
import { getLineTotals } from './typedPrice';
import { useLineForm, type LineForm, type LineParent } from './useLineForm';

type Line = Row<'lineItems'>;

const KINDS_BY_PARENT = {
  quote: ['material', 'labour', 'sundry'],
  job: ['material', 'sundry'],
  invoice: lineKinds,
} as const;

function LineTotals({ form }: { form: LineForm }) {
  const { t } = useTranslation();
  const totals = getLineTotals({
    qty: form.watch('qty'),
    cost: form.watch('cost'),
    marginPct: form.watch('marginPct'),
    sell: form.watch('sell'),
  });
  return (
    <FigureStrip
      figures={[
        { label: t('documents.profit'), amount: totals?.profit ?? '0', isProfit: true },
        { label: t('documents.amount'), amount: totals?.amount ?? '0', strong: true },
      ]}
    />
  );
}

interface LineEditorProps {
  parent: LineParent;
  line?: Line;
  initialKind: Line['kind'];
  onAddAnother(kind: Line['kind']): void;
}

function LineEditor({ onAddAnother, ...options }: LineEditorProps) {
  const { t } = useTranslation();
  const [go, seesMoney, { taxLabel }] = [useGo(), useIsOffice(), useBusiness()];
  const { parent, line } = options;
  const addsAnother = useRef(false);
  const form = useLineForm({
    ...options,
    onSaved(kind) {
      if (!addsAnother.current) {
        return go.goBack();
      }
      // The next form must not restore this one's draft.
      form.startOver();
      flash(t('documents.lineAdded'));
      onAddAnother(kind);
    },
  });
  const createSubmitHandler = (addAnother: boolean) => () => {
    addsAnother.current = addAnother;
    return form.submit();
  };
  const hasSupplier = ['material', 'sundry'].includes(form.watch('kind'));
  const addTitle = parent.parentType === 'job' ? 'documents.onJob.add' : 'documents.addLine';

  return (
    <FormPage
      form={{ ...form, submit: createSubmitHandler(false) }}
      title={t(line ? 'documents.editLine' : addTitle)}
      footer={seesMoney && <LineTotals form={form} />}
      secondaryAction={
        !line && { label: t('documents.saveAndAdd'), onPress: createSubmitHandler(true) }
      }
    >
      <Surface>
        <ChipsField
          {...form.field('kind')}
          label={t('documents.kind')}
          options={KINDS_BY_PARENT[parent.parentType].map(value => ({
            value,
            label: t(`documents.kinds.${value}`),
          }))}
          onChosen={form.applyKindDefaults}
        />
        <DescriptionFields form={form} isNewLine={!line} hasSupplier={hasSupplier} />
        <Inline top>
          <TextField grow {...form.field('qty')} label={t('documents.qty')} kind="decimal" />
          <TextField
            grow
            {...form.field('unit')}
            label={t('documents.unit')}
            placeholder={t('documents.unitExample')}
          />
        </Inline>
        {seesMoney && <PriceFields form={form} />}
      </Surface>
      {(hasSupplier || seesMoney) && (
        <Surface>
          {hasSupplier && (
            <>
              <SupplierField
                {...form.field('supplierId')}
                onChosen={() => form.set({ priceItemId: null })}
              />
              <TextField
                {...form.field('code')}
                label={t('documents.code')}
                kind="code"
                onTyped={() => form.set({ priceItemId: null })}
              />
            </>
          )}
          {seesMoney && (
            <TextField
              {...form.field('taxRate')}
              label={t('documents.lineTaxRate', { taxLabel })}
              hint={t('documents.lineTaxRateHint')}
              kind="decimal"
              unit="%"
            />
          )}
        </Surface>
      )}
      {line && <DeleteButton operation={lineWrites.remove} id={line.id} />}
    </FormPage>
  );
}

export function LineFormScreen({ route }: ScreenProps<'LineForm'>) {
  const { id, ...parent } = route.params;
  const line = useRecord('lineItems', id);
  const [addedCount, setAddedCount] = useState(0);
  const [kind, setKind] = useState<Line['kind']>(
    line?.kind ?? (parent.parentType === 'invoice' ? 'manual' : 'material'),
  );
  function startNextLine(savedKind: Line['kind']) {
    setKind(savedKind);
    setAddedCount(addedCount + 1);
  }
  return (
    <LineEditor
      key={addedCount}
      parent={parent}
      line={line}
      initialKind={kind}
      onAddAnother={startNextLine}
    />
  );
}
