import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, type ComponentType, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme';
import type { Screens } from '../hooks/navigation';
import { Mishap } from './Mishap';

const Stack = createNativeStackNavigator();
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

interface ScreenStackProps {
  screens: Screens;
  /** Wraps each screen. */
  Scope?: ComponentType<{ children: ReactNode }>;
  children?: ReactNode;
}

/** A stack that opens at the first of its screens. Its children can navigate too. */
export function ScreenStack({ screens, Scope = Fragment, children }: ScreenStackProps) {
  const renderScreenLayout = (screen: { route: { name: string }; children: ReactNode }) => (
    <View testID={`screen-${screen.route.name}`} style={styles.screen}>
      <Scope>{screen.children}</Scope>
    </View>
  );
  return (
    <ErrorBoundary FallbackComponent={Mishap}>
      <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
        <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
          {Object.entries(screens).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component as ComponentType} />
          ))}
        </Stack.Navigator>
        {children}
      </NavigationContainer>
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
