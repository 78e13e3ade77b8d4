import { quoteLayouts } from '@jobwren/domain/quotes/records';
import { i18n } from '../../i18n';

export const getLayoutOptions = () =>
  quoteLayouts.map(value => ({ value, label: i18n.t(`quotes.layouts.${value}`) }));
