import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { useFormats, useMe } from '../../hooks/business';
import { useLines } from '../../hooks/documents';
import { useGo } from '../../hooks/navigation';
import { ItemRow, Section, type PillProps } from '../common';

type Line = Row<'lineItems'>;

interface LinesSectionProps {
  parent: Pick<Line, 'parentType' | 'parentId'>;
  editable: boolean;
  pillOf?(line: Line): PillProps | false;
}

/** The lines of a quote, a job or an invoice. */
export function LinesSection({ parent, editable, pillOf }: LinesSectionProps) {
  const { t } = useTranslation();
  const go = useGo();
  const me = useMe();
  const { money, unitPrice, number } = useFormats();
  const seesMoney = me.role !== 'field';
  const words = parent.parentType === 'job' ? 'onJob' : 'onDocument';
  return (
    <Section
      title={t(`documents.${words}.title`)}
      empty={t(`documents.${words}.empty`)}
      action={
        editable && {
          label: t(`documents.${words}.add`),
          icon: Plus,
          onPress: () => go.navigate('LineForm', parent),
        }
      }
    >
      {useLines(parent.parentId).map(line => {
        const quantity = `${number(line.qty)} ${line.unit}`.trim();
        return (
          <ItemRow
            key={line.id}
            title={line.description}
            meta={[
              t(`documents.kinds.${line.kind}`),
              seesMoney && !line.needsPrice ? `${quantity} × ${unitPrice(line.sell)}` : quantity,
            ]}
            pill={
              seesMoney && line.needsPrice
                ? { label: t('documents.needsPrice'), tone: 'warning' }
                : pillOf?.(line)
            }
            value={seesMoney && !line.needsPrice && money(line.amount)}
            onPress={
              editable && (seesMoney || line.addedBy === me.id)
                ? () => go.navigate('LineForm', { ...parent, id: line.id })
                : undefined
            }
          />
        );
      })}
    </Section>
  );
}
