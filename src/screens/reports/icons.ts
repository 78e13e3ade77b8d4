import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Funnel from 'lucide-react-native/icons/funnel';
import Handshake from 'lucide-react-native/icons/handshake';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Package from 'lucide-react-native/icons/package';
import Percent from 'lucide-react-native/icons/percent';
import Receipt from 'lucide-react-native/icons/receipt';
import Scale from 'lucide-react-native/icons/scale';
import Target from 'lucide-react-native/icons/target';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReportName } from '@jobwren/domain/reports/definitions';
import type { ReportField } from '@jobwren/domain/reports/fields';
import type { Tone } from '../../theme';

export const reportIcons: Record<ReportName, LucideIcon> = {
  leads: Target,
  pipeline: Funnel,
  'profit-and-loss': TrendingUp,
  'quote-vs-actual': Scale,
  clients: Handshake,
  staff: Users,
  'time-clock': Clock,
  'staff-jobs': HardHat,
};

interface FigureIcon {
  icon: LucideIcon;
  tone: Tone;
}

const figureIcons: Partial<Record<ReportField, FigureIcon>> = {
  leadCount: { icon: Target, tone: 'info' },
  wonCount: { icon: Trophy, tone: 'good' },
  jobCount: { icon: Briefcase, tone: 'teal' },
  dayCount: { icon: CalendarDays, tone: 'teal' },
  personCount: { icon: Users, tone: 'good' },
  overBudgetCount: { icon: TriangleAlert, tone: 'danger' },
  jobMinutes: { icon: Clock, tone: 'info' },
  paidMinutes: { icon: Clock, tone: 'info' },
  unapprovedMinutes: { icon: Hourglass, tone: 'warning' },
  averageMinutes: { icon: Scale, tone: 'violet' },
  addedValue: { icon: CalendarDays, tone: 'warning' },
  averageValue: { icon: Scale, tone: 'teal' },
  quoted: { icon: FileText, tone: 'info' },
  invoiced: { icon: Receipt, tone: 'violet' },
  received: { icon: Banknote, tone: 'good' },
  owing: { icon: Hourglass, tone: 'warning' },
  labourCost: { icon: HardHat, tone: 'warning' },
  materialCost: { icon: Package, tone: 'warning' },
  budgetCost: { icon: Target, tone: 'teal' },
  cost: { icon: Wallet, tone: 'warning' },
  profit: { icon: TrendingUp, tone: 'good' },
  winRate: { icon: Percent, tone: 'teal' },
  utilisation: { icon: Percent, tone: 'teal' },
  profitMargin: { icon: Percent, tone: 'teal' },
};

export function getFigureIcon(field: ReportField, value: number): FigureIcon {
  if (value < 0) {
    return { icon: TriangleAlert, tone: 'danger' };
  }
  return figureIcons[field] ?? { icon: Banknote, tone: 'violet' };
}
