import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import HardHat from 'lucide-react-native/icons/hard-hat';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Wrench from 'lucide-react-native/icons/wrench';
import { everyone, officeStaff, type Role } from '@jobwren/domain/access/roles';
import type { Tone } from '../../theme';

export const LAYERS = {
  team: { icon: HardHat, tone: 'good', roles: everyone },
  sites: { icon: Briefcase, tone: 'info', roles: everyone },
  tasks: { icon: ClipboardList, tone: 'warning', roles: everyone },
  files: { icon: Camera, tone: 'violet', roles: everyone },
  work: { icon: Wrench, tone: 'neutral', roles: everyone },
  leads: { icon: TrendingUp, tone: 'danger', roles: officeStaff },
} satisfies Record<string, { icon: LucideIcon; tone: Tone; roles: readonly Role[] }>;

export type Layer = keyof typeof LAYERS;

export const getLayersForRole = (role: Role) =>
  (Object.keys(LAYERS) as Layer[]).filter(layer => LAYERS[layer].roles.includes(role));
