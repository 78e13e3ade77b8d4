import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme';
import type { Screens } from '../hooks/navigation';
import { Mishap } from './Mishap';

const Stack = createNativeStackNavigator();
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

const renderScreenLayout = ({
  route,
  children,
}: {
  route: { name: string };
  children: ReactNode;
}) => (
  <View testID={`screen-${route.name}`} style={styles.screen}>
    {children}
  </View>
);

/** A stack that opens at the first of its screens. Its children can navigate too. */
export function ScreenStack({ screens, children }: { screens: Screens; children?: ReactNode }) {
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
