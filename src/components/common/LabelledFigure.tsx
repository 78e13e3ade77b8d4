import type { StyleProp, ViewStyle } from 'react-native';
import type { type } from '../../theme';
import { Stack } from './Layout';
import { Txt } from './Txt';

interface LabelledFigureProps {
  label: string;
  value: string;
  variant?: keyof typeof type;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

/** A figure under its label. A screen reader reads the two as one element. */
export function LabelledFigure({
  label,
  value,
  variant = 'title',
  color,
  style,
}: LabelledFigureProps) {
  return (
    <Stack gap="none" accessible role="group" aria-label={`${label}: ${value}`} style={style}>
      <Txt variant="meta">{label}</Txt>
      <Txt variant={variant} color={color} figures>
        {value}
      </Txt>
    </Stack>
  );
}
