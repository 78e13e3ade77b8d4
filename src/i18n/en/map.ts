export const map = {
  sites: 'Job sites',
  none: 'No job sites yet',
  noneHint: 'The addresses of jobs under way show here.',
};
