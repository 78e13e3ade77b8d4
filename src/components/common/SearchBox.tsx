import Search from 'lucide-react-native/icons/search';
import { startTransition, useState } from 'react';
import { MAX_SEARCH_LENGTH } from '@jobwren/domain/search/terms';
import { colors, size } from '../../theme';
import { TextBox } from './TextBox';

export interface SearchBoxProps {
  label: string;
  /** Read only on mount. The box then keeps the text, and `value` follows it. */
  value: string;
  autoFocus?: boolean;
  onChange(query: string): void;
}

export function SearchBox({ label, value, autoFocus, onChange }: SearchBoxProps) {
  const [text, setText] = useState(value);
  function handleChangeText(typedText: string) {
    setText(typedText);
    // The keystroke renders first, and the next one can interrupt the rendering of its results.
    startTransition(() => onChange(typedText));
  }
  return (
    <TextBox
      aria-label={label}
      placeholder={label}
      value={text}
      onChangeText={handleChangeText}
      maxLength={MAX_SEARCH_LENGTH}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      before={<Search size={size.smallIcon} color={colors.quiet} />}
    />
  );
}
