import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type TextInputProps } from 'react-native';
import { colors, size, space } from '../../theme';
import { Tappable, Txt } from '../common';
import { TextBox, type TextBoxProps } from '../common/TextBox';
import { Labelled, useField, type FieldProps } from './Labelled';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

const keyboards = {
  text: {},
  name: { autoCapitalize: 'words' },
  long: { multiline: true },
  wrapping: { multiline: true, compact: true },
  email: { ...verbatim, inputMode: 'email' },
  phone: { inputMode: 'tel' },
  url: { ...verbatim, inputMode: 'url' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  // The decimal pad has no minus sign.
  signed: {
    keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
    selectTextOnFocus: true,
  },
  whole: { inputMode: 'numeric', selectTextOnFocus: true },
  password: { ...verbatim, autoComplete: 'current-password' },
  newPassword: { ...verbatim, autoComplete: 'new-password' },
} satisfies Record<string, TextBoxProps>;

export interface TextFieldProps
  extends FieldProps, Pick<TextInputProps, 'placeholder' | 'autoFocus'> {
  kind?: keyof typeof keyboards;
  prefix?: string;
  unit?: string;
  /** For fields that follow this one. */
  onTyped?(text: string): void;
  onEnter?(): void;
}

export function TextField({
  kind = 'text',
  prefix,
  unit,
  placeholder,
  autoFocus,
  onTyped,
  onEnter,
  ...field
}: TextFieldProps) {
  const { t } = useTranslation();
  const { value, change, error, ref } = useField<string | number | null>(field);
  const [revealed, setRevealed] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';
  const Reveal = revealed ? EyeOff : Eye;
  const after = secret ? (
    <Tappable
      aria-label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
      onPress={() => setRevealed(!revealed)}
      style={styles.reveal}
    >
      <Reveal size={size.icon} color={colors.quiet} />
    </Tappable>
  ) : (
    !!unit && <Txt color={colors.quiet}>{unit}</Txt>
  );
  return (
    <Labelled {...field} error={error}>
      <TextBox
        {...keyboards[kind]}
        ref={ref}
        aria-label={field.label}
        accessibilityHint={error ?? field.hint}
        value={String(value ?? '')}
        onChangeText={text => {
          change(text);
          onTyped?.(text);
        }}
        onSubmitEditing={onEnter}
        placeholder={placeholder}
        autoFocus={autoFocus}
        secureTextEntry={secret && !revealed}
        invalid={!!error}
        before={!!prefix && <Txt color={colors.quiet}>{prefix}</Txt>}
        after={after}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  reveal: {
    width: size.touch,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -space.md,
  },
});
