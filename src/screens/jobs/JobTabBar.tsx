import Images from 'lucide-react-native/icons/images';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Package from 'lucide-react-native/icons/package';
import Receipt from 'lucide-react-native/icons/receipt';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useTranslation } from 'react-i18next';
import { TabBar } from '../../components/common';
import { useIsOffice } from '../../hooks/business';

const tabs = [
  { name: 'tasks', icon: ListChecks, isOfficeOnly: false },
  { name: 'work', icon: NotebookPen, isOfficeOnly: false },
  { name: 'materials', icon: Package, isOfficeOnly: false },
  { name: 'files', icon: Images, isOfficeOnly: false },
  { name: 'orders', icon: ShoppingCart, isOfficeOnly: true },
  { name: 'invoices', icon: Receipt, isOfficeOnly: true },
] as const;

export type JobTab = (typeof tabs)[number]['name'];

/** All six tabs fit a phone's width. The bar scrolls on very narrow screens or with large text. */
export function JobTabBar({ value, onChange }: { value: JobTab; onChange(tab: JobTab): void }) {
  const { t } = useTranslation();
  const isOffice = useIsOffice();
  const visibleTabs = tabs
    .filter(tab => isOffice || !tab.isOfficeOnly)
    .map(({ name, icon }) => ({ value: name, label: t(`jobs.tabs.${name}`), icon }));
  return <TabBar tabs={visibleTabs} value={value} onChange={onChange} />;
}
