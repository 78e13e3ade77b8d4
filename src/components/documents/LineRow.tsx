import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { useFormats } from '../../hooks/business';
import { ItemRow } from '../common';
import type { ItemRowProps } from '../common/ItemRow';

interface LineRowProps extends Pick<ItemRowProps, 'card' | 'pill' | 'onPress'> {
  line: Row<'lineItems'>;
}

export function LineRow({ line, pill, ...row }: LineRowProps) {
  const { t } = useTranslation();
  const { money, unitPrice, number } = useFormats();
  const [title = '', ...noteLines] = line.description.split('\n');
  const showsPrice = !line.needsPrice;
  const quantity = `${number(line.qty)} ${line.unit}`.trim();
  // A deposit, a deduction or a credit.
  const isLumpSum = line.kind === 'manual' && line.fixedTax !== null;
  return (
    <ItemRow
      {...row}
      title={title}
      note={noteLines.join('\n')}
      meta={[
        !isLumpSum && t(`documents.kinds.${line.kind}`),
        !isLumpSum && (showsPrice ? `${quantity} × ${unitPrice(line.sell)}` : quantity),
        line.taxRate !== null && t('documents.taxedAt', { rate: number(line.taxRate) }),
      ]}
      pill={line.needsPrice ? { label: t('documents.needsPrice'), tone: 'warning' } : pill}
      value={showsPrice && money(line.amount)}
    />
  );
}
