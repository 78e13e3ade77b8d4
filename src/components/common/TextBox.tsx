import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useAccent } from '../../hooks/contexts';
import { colors, radius, size, space, type } from '../../theme';
import { Inline } from './Layout';

export const boxStyle = {
  minHeight: size.touch,
  paddingHorizontal: space.md,
  borderRadius: radius.control,
  borderWidth: 1,
  borderColor: colors.inputBorder,
  backgroundColor: colors.surface,
} as const;

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  /** Omits a multiline input's minimum height, for text that is usually short. */
  compact?: boolean;
  before?: ReactNode;
  after?: ReactNode;
}

export function TextBox({ invalid, compact, before, after, ...props }: TextBoxProps) {
  const accent = useAccent();
  const [focused, setFocused] = useState(false);
  return (
    <Inline
      style={[boxStyle, focused && { borderColor: accent.strong }, invalid && styles.invalid]}
    >
      {before}
      <TextInput
        placeholderTextColor={colors.quiet}
        maxFontSizeMultiplier={2}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, props.multiline && styles.tall, compact && styles.compact]}
        {...props}
      />
      {after}
    </Inline>
  );
}

const styles = StyleSheet.create({
  // The box's border shows the focus, in place of the input's own outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch - 2,
    fontFamily: type.body.fontFamily,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tall: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
  compact: { minHeight: size.touch - 2 },
  invalid: { borderColor: colors.danger },
});
