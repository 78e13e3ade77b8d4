import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { Inline, ItemRow, RoundButton, Txt } from '../../components/common';
import { useLeadRowProps } from '../../components/sales/LeadRow';
import { ReminderLabel } from '../../components/sales/ReminderLabel';

export function PipelineCard({ lead, onMove }: { lead: Row<'leads'>; onMove(): void }) {
  const { t } = useTranslation();
  const { value, ...rowProps } = useLeadRowProps(lead);
  const moveLabel = t('sales.pipeline.move', { title: lead.title });
  return (
    <ItemRow
      {...rowProps}
      card
      trailing={<RoundButton icon={ArrowRightLeft} label={moveLabel} onPress={onMove} />}
    >
      {(value || lead.reminderAt) && (
        <Inline wrap>
          {value && (
            <Txt variant="strong" figures>
              {value}
            </Txt>
          )}
          {lead.reminderAt && <ReminderLabel at={lead.reminderAt} />}
        </Inline>
      )}
    </ItemRow>
  );
}
