import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { leadStages, type LeadStage } from '@jobwren/domain/sales/records';
import { Inline, Tappable, Txt } from '../../components/common';
import { leadPill } from '../../components/records/statuses';
import { colors, radius, size, space, tones } from '../../theme';

interface StageStepperProps {
  value: LeadStage;
  onChange(stage: LeadStage): unknown;
}

/** A progress bar with one tappable segment for each stage. */
export function StageStepper({ value, onChange }: StageStepperProps) {
  const { t } = useTranslation();
  const { strong, tint } = tones[leadPill({ stage: value }).tone ?? 'neutral'];
  const isReached = (stage: LeadStage) =>
    value === 'lost' ? stage === 'lost' : leadStages.indexOf(stage) <= leadStages.indexOf(value);
  return (
    <Inline role="radiogroup" aria-label={t('sales.stage')} gap="none">
      {leadStages.map(stage => (
        <Tappable
          key={stage}
          role="radio"
          aria-checked={stage === value}
          onPress={() => onChange(stage)}
          style={styles.step}
        >
          <View style={[styles.bar, isReached(stage) && { backgroundColor: strong }]} />
          <View style={[styles.label, stage === value && { backgroundColor: tint }]}>
            <Txt
              variant="caption"
              color={stage === value ? strong : colors.body}
              center
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {leadPill({ stage }).label}
            </Txt>
          </View>
        </Tappable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, flexShrink: 1, minWidth: size.touch, minHeight: size.touch, gap: space.sm },
  bar: {
    height: 6,
    marginHorizontal: 2,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  label: { paddingVertical: space.sm, borderRadius: radius.round },
});
