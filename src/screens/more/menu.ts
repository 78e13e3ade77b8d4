import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardClock from 'lucide-react-native/icons/clipboard-clock';
import Database from 'lucide-react-native/icons/database';
import Navigation from 'lucide-react-native/icons/navigation';
import Download from 'lucide-react-native/icons/download';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MailClock from 'lucide-react-native/icons/mail-clock';
import Package from 'lucide-react-native/icons/package';
import Receipt from 'lucide-react-native/icons/receipt';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Repeat from 'lucide-react-native/icons/repeat';
import Settings from 'lucide-react-native/icons/settings';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Tags from 'lucide-react-native/icons/tags';
import Users from 'lucide-react-native/icons/users';
import { adminOnly, everyone, officeStaff, type Role } from '@jobwren/domain/access/roles';
import type { Routes } from '../../hooks/navigation';

interface MenuItem {
  screen: { [Name in keyof Routes]: undefined extends Routes[Name] ? Name : never }[keyof Routes];
  title: ParseKeys;
  hint: ParseKeys;
  icon: LucideIcon;
  roles: readonly Role[];
}

export const menuSections: { title: ParseKeys; items: MenuItem[] }[] = [
  {
    title: 'more.sections.work',
    items: [
      {
        screen: 'Calendar',
        title: 'schedule.calendar',
        hint: 'schedule.calendarHint',
        icon: CalendarDays,
        roles: everyone,
      },
      {
        screen: 'Timesheets',
        title: 'timesheets.title',
        hint: 'timesheets.menuHint',
        icon: ClipboardClock,
        roles: everyone,
      },
      {
        screen: 'Repeats',
        title: 'repeats.title',
        hint: 'repeats.menuHint',
        icon: Repeat,
        roles: officeStaff,
      },
    ],
  },
  {
    title: 'more.sections.money',
    items: [
      {
        screen: 'Invoices',
        title: 'invoices.title',
        hint: 'invoices.menuHint',
        icon: Receipt,
        roles: officeStaff,
      },
      {
        screen: 'Unbilled',
        title: 'invoices.unbilled.title',
        hint: 'invoices.unbilled.menuHint',
        icon: Hourglass,
        roles: officeStaff,
      },
      {
        screen: 'Reports',
        title: 'reports.title',
        hint: 'reports.menuHint',
        icon: ChartColumn,
        roles: officeStaff,
      },
      {
        screen: 'AccountingExport',
        title: 'accounting.title',
        hint: 'accounting.menuHint',
        icon: Download,
        roles: officeStaff,
      },
    ],
  },
  {
    title: 'more.sections.buying',
    items: [
      {
        screen: 'PurchaseOrders',
        title: 'purchasing.orders',
        hint: 'purchasing.ordersHint',
        icon: ShoppingCart,
        roles: officeStaff,
      },
      {
        screen: 'PriceLists',
        title: 'purchasing.priceLists',
        hint: 'purchasing.priceListsHint',
        icon: Tags,
        roles: officeStaff,
      },
      {
        screen: 'Kits',
        title: 'kits.title',
        hint: 'kits.menuHint',
        icon: Package,
        roles: officeStaff,
      },
    ],
  },
  {
    title: 'more.sections.business',
    items: [
      {
        screen: 'Staff',
        title: 'business.staff',
        hint: 'business.staffHint',
        icon: Users,
        roles: adminOnly,
      },
      {
        screen: 'Business',
        title: 'business.settings',
        hint: 'business.settingsHint',
        icon: Settings,
        roles: adminOnly,
      },
      {
        screen: 'WorkingHours',
        title: 'schedule.workingHours',
        hint: 'schedule.workingHoursHint',
        icon: CalendarClock,
        roles: adminOnly,
      },
      {
        screen: 'FollowUps',
        title: 'followUps.title',
        hint: 'followUps.menuHint',
        icon: MailClock,
        roles: adminOnly,
      },
      {
        screen: 'BusinessData',
        title: 'business.data.title',
        hint: 'business.data.hint',
        icon: Database,
        roles: adminOnly,
      },
    ],
  },
  {
    title: 'more.sections.phone',
    items: [
      {
        screen: 'LocationSharing',
        title: 'map.consent.title',
        hint: 'map.consent.menuHint',
        icon: Navigation,
        roles: everyone,
      },
      {
        screen: 'Sync',
        title: 'more.sync',
        hint: 'more.syncHint',
        icon: RefreshCw,
        roles: everyone,
      },
    ],
  },
];
