export { ChipsField, ChoiceField, TickField } from './ChoiceField';
export { DateField } from './DateField';
export { DateRangeFilter, useDateRange } from './DateRangeFilter';
export { FormPage } from './FormPage';
export { MoneyField } from './MoneyField';
export { TextField } from './TextField';
