import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PipelineColumn } from '@jobwren/domain/sales/pipeline';
import { dotted, Tappable, Txt } from '../../components/common';
import { leadPill } from '../../components/records/statuses';
import { useFormats } from '../../hooks/business';
import { colors, radius, size, space, tones } from '../../theme';

interface StageTileProps {
  column: PipelineColumn;
  formattedCount: string;
  isSelected: boolean;
  onPress(): void;
}

// Five tiles share one row, so their text shrinks to fit and never wraps.
const singleLine = { numberOfLines: 1, adjustsFontSizeToFit: true, center: true };

export function StageTile({ column, formattedCount, isSelected, onPress }: StageTileProps) {
  const { t } = useTranslation();
  const { money, compactMoney } = useFormats();
  const { label, tone = 'neutral' } = leadPill(column);
  const { strong, tint } = tones[tone];
  const leadCount = t('sales.pipeline.leadCount', { count: column.leads.length, formattedCount });
  return (
    <Tappable
      role="radio"
      aria-checked={isSelected}
      aria-label={dotted(label, leadCount, money(column.value))}
      onPress={onPress}
      style={[styles.tile, isSelected && { borderColor: strong, backgroundColor: tint }]}
    >
      <Txt {...singleLine} variant="caption" color={strong}>
        {label}
      </Txt>
      <Txt {...singleLine} variant="section" figures>
        {formattedCount}
      </Txt>
      <Txt {...singleLine} variant="caption" color={colors.body} figures>
        {compactMoney(column.value)}
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.touch,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
});
