import Search from 'lucide-react-native/icons/search';
import { colors, size } from '../../theme';
import { TextBox } from './TextBox';

export interface SearchBoxProps {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChange(query: string): void;
}

export function SearchBox({ label, value, autoFocus, onChange }: SearchBoxProps) {
  return (
    <TextBox
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      before={<Search size={size.smallIcon} color={colors.quiet} />}
    />
  );
}
