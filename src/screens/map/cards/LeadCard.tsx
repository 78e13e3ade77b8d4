import { useTranslation } from 'react-i18next';
import { ActionButton, Glyph, Inline, Pill, Txt } from '../../../components/common';
import { leadPill } from '../../../components/records/statuses';
import { useFormats } from '../../../hooks/business';
import { useRecord } from '../../../hooks/local';
import { useGo } from '../../../hooks/navigation';
import { LAYERS } from '../layers';
import { CardFrame, type CardProps } from './CardFrame';

export function LeadCard({ id, onClose }: CardProps) {
  const { t } = useTranslation();
  const go = useGo();
  const formats = useFormats();
  const lead = useRecord('leads', id);
  if (!lead) {
    return null;
  }
  return (
    <CardFrame
      leading={<Glyph {...LAYERS.leads} />}
      title={lead.title}
      meta={[lead.contactName, lead.address]}
      actions={
        <ActionButton grow label={t('map.openLead')} onPress={() => go.navigate('Lead', { id })} />
      }
      onClose={onClose}
    >
      <Inline>
        <Txt variant="section" figures grow>
          {formats.money(lead.value)}
        </Txt>
        <Pill {...leadPill(lead)} />
      </Inline>
    </CardFrame>
  );
}
