import { Text, type TextProps } from 'react-native-svg';
import { colors, type } from '../../theme';

export const LABEL_FONT_SIZE = 12;

/** SVG text cannot be measured before it is drawn. This is an upper bound for digits in Inter. */
export const estimateLabelWidth = (labels: string[]) =>
  Math.max(...labels.map(label => label.length)) * LABEL_FONT_SIZE * 0.65;

/** SVG text whose vertical centre is `y`. */
export function ChartLabel({ y, ...props }: TextProps & { y: number }) {
  return (
    <Text
      y={y + LABEL_FONT_SIZE * 0.35}
      fontFamily={type.label.fontFamily}
      fontSize={LABEL_FONT_SIZE}
      fill={colors.quiet}
      {...props}
    />
  );
}
