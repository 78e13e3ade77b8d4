export const kits = {
  addToQuote: 'Add kit to quote',
  addToJob: 'Add kit to job',
  tooManyItems: 'A kit can hold at most {{limit}} lines and {{limit}} tasks.',
  invoiceLine: 'Choose lines of a quote or a job.',
  nothingToAdd: 'This kit has nothing to add here.',
  qtyIsZero: 'Enter more than 0.',
  qtyTooLarge: 'That makes one of the kit’s quantities too large. Enter a smaller number.',
};
