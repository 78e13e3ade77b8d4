export { ChipsField, ChoiceField, TickField } from './ChoiceField';
export { DateField } from './DateField';
export { FormPage } from './FormPage';
export { TextField } from './TextField';
