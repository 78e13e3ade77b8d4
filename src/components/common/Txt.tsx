import { createContext, useContext } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { type } from '../../theme';

interface TxtProps extends TextProps {
  variant?: keyof typeof type;
  color?: string;
  /** Digits of equal width, for money and time. */
  figures?: boolean;
  center?: boolean;
  /** Takes the room that is left in a row. */
  grow?: boolean;
}

export const MaxFontScaleContext = createContext(2);

/** For bars that never scroll away, so that large text leaves room for the content. */
export const MAX_BAR_FONT_SCALE = 1.3;

export function Txt({ variant = 'body', color, figures, center, grow, style, ...props }: TxtProps) {
  return (
    <Text
      maxFontSizeMultiplier={useContext(MaxFontScaleContext)}
      style={[
        type[variant],
        styles.text,
        !!color && { color },
        figures && styles.figures,
        center && styles.center,
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  figures: { fontVariant: ['tabular-nums'] },
  center: { textAlign: 'center' },
  grow: { flex: 1 },
});
