import { useFormats } from '../../hooks/business';
import { TextField, type TextFieldProps } from './TextField';

/** An amount in the business's currency. Pass `kind="signed"` if it can be negative. */
export function MoneyField(props: Omit<TextFieldProps, 'prefix'>) {
  return <TextField kind="decimal" prefix={useFormats().currencySymbol} {...props} />;
}
