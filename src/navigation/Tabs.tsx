import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import Menu from 'lucide-react-native/icons/menu';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOffice } from '../hooks/business';
import { useAccent } from '../hooks/contexts';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { JobsScreen } from '../screens/jobs/JobsScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { SalesScreen, type SalesTabRoute } from '../screens/sales/SalesScreen';
import { colors, type } from '../theme';
import { ScreenScope } from './ScreenScope';

type TabRoutes = Record<'Dashboard' | 'Jobs' | 'Map' | 'More', undefined> & SalesTabRoute;

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    }
  }
}

const Tab = createBottomTabNavigator<TabRoutes>();

const iconOf =
  (Icon: LucideIcon) =>
  ({ color }: { color: string }) => <Icon size={22} color={color} />;

const tabs = [
  { name: 'Dashboard', component: DashboardScreen, icon: iconOf(House) },
  { name: 'Sales', component: SalesScreen, icon: iconOf(TrendingUp) },
  { name: 'Jobs', component: JobsScreen, icon: iconOf(Briefcase) },
  { name: 'Map', component: MapScreen, icon: iconOf(MapIcon) },
  { name: 'More', component: MoreScreen, icon: iconOf(Menu) },
] as const;

const renderScope = ({ children }: { children: ReactNode }) => (
  <ScreenScope>{children}</ScreenScope>
);

export function Tabs() {
  const { t } = useTranslation();
  const isOffice = useIsOffice();
  return (
    <Tab.Navigator
      detachInactiveScreens
      screenLayout={renderScope}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        // Five scaled labels would not fit the bar.
        tabBarAllowFontScaling: false,
        tabBarActiveTintColor: useAccent().strong,
        tabBarInactiveTintColor: colors.quiet,
        tabBarLabelStyle: { fontFamily: type.caption.fontFamily, fontSize: 11, lineHeight: 16 },
        tabBarStyle: {
          height: 60 + useSafeAreaInsets().bottom,
          paddingTop: 2,
          borderTopColor: colors.border,
        },
      }}
    >
      {tabs
        .filter(({ name }) => isOffice || name !== 'Sales')
        .map(({ name, component, icon }) => (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={{ title: t(`common.tabs.${name}`), tabBarIcon: icon }}
          />
        ))}
    </Tab.Navigator>
  );
}
