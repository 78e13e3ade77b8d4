import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { lineWrites } from '@jobwren/domain/lines/operations';
import { lineKinds } from '@jobwren/domain/lines/records';
import type { Row } from '@jobwren/domain/records/collections';
import { DeleteButton, Inline, Surface } from '../../../components/common';
import { ChipsField, FormPage, TextField } from '../../../components/form';
import { SupplierField } from '../../../components/purchasing/SupplierField';
import { useIsOffice } from '../../../hooks/business';
import { useRecord } from '../../../hooks/local';
import { useGo, type ScreenProps } from '../../../hooks/navigation';
import { DescriptionFields } from './DescriptionFields';
import { LineTotals } from './LineTotals';
import { PriceFields } from './PriceFields';
import { canHaveSupplier, useLineForm, type LineParent } from './useLineForm';

type Line = Row<'lineItems'>;

const KINDS_BY_PARENT = {
  quote: ['material', 'labour', 'sundry'],
  job: ['material', 'sundry'],
  invoice: lineKinds,
  kit: ['material', 'labour', 'sundry'],
} as const;

interface LineEditorProps {
  parent: LineParent;
  line?: Line;
  initialKind: Line['kind'];
  /** The number of lines added since the screen opened. */
  addedCount: number;
  onAddAnother(kind: Line['kind']): void;
}

function LineEditor({ addedCount, onAddAnother, ...options }: LineEditorProps) {
  const { t } = useTranslation();
  const [go, seesMoney] = [useGo(), useIsOffice()];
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
      onAddAnother(kind);
    },
  });
  const createSubmitHandler = (addAnother: boolean) => () => {
    addsAnother.current = addAnother;
    return form.submit();
  };
  const clearPriceItem = () => form.set({ priceItemId: null });
  const hasSupplier = canHaveSupplier(form.watch('kind'));
  const addTitle = parent.parentType === 'job' ? 'documents.addMaterial' : 'documents.addLine';

  return (
    <FormPage
      form={{ ...form, submit: createSubmitHandler(false) }}
      title={t(line ? 'documents.editLine' : addTitle)}
      subtitle={addedCount > 0 ? t('documents.addedCount', { count: addedCount }) : undefined}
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
      {hasSupplier && (
        <Surface>
          <SupplierField {...form.field('supplierId')} onChosen={clearPriceItem} />
          <TextField
            {...form.field('code')}
            label={t('documents.code')}
            kind="code"
            onTyped={clearPriceItem}
          />
        </Surface>
      )}
      {line && <DeleteButton operation={lineWrites.remove} id={line.id} />}
    </FormPage>
  );
}

export function LineFormScreen({ route }: ScreenProps<'LineForm'>) {
  const { id, ...parent } = route.params;
  // A snapshot, so that the form does not become an add form if the line is deleted meanwhile.
  const [line] = useState(useRecord('lineItems', id));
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
      addedCount={addedCount}
      onAddAnother={startNextLine}
    />
  );
}
