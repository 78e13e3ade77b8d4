export { ChipsField, ChoiceField, TickField } from './ChoiceField';
export { DateField } from './DateField';
export { DateRangeFilter, useDateRange } from './DateRangeFilter';
export { FormPage } from './FormPage';
export { TextField } from './TextField';
