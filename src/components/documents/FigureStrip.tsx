import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/business';
import { space, tones } from '../../theme';
import { LabelledFigure } from '../common';

export interface Figure {
  label: string;
  amount: string;
  /** The main figure: larger, and aligned to the end. */
  strong?: boolean;
  /** Green when positive and red when negative. */
  isProfit?: boolean;
}

function getColor({ isProfit, amount }: Figure): string | undefined {
  if (!isProfit || Number(amount) === 0) {
    return undefined;
  }
  return Number(amount) > 0 ? tones.good.strong : tones.danger.strong;
}

/** Amounts side by side, compact enough to stay in a page's footer. */
export function FigureStrip({ figures }: { figures: Figure[] }) {
  const { money } = useFormats();
  return (
    <View style={styles.strip}>
      {figures.map(figure => (
        <LabelledFigure
          key={figure.label}
          label={figure.label}
          value={money(figure.amount)}
          variant={figure.strong ? 'section' : 'label'}
          color={getColor(figure)}
          style={figure.strong && styles.main}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.xs },
  main: { flexGrow: 1, alignItems: 'flex-end' },
});
