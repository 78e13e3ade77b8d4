import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { AppRegistry, Platform, StatusBar, StyleSheet } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import type { Device } from './src/device/device';
import { DeviceContext } from './src/hooks/contexts';
import { flashNotStored } from './src/hooks/feedback';
import { i18n } from './src/i18n';
import { Gate, type GateProps } from './src/navigation/Gate';
import { Mishap } from './src/navigation/Mishap';
import { Opening } from './src/navigation/Opening';
import { openStore } from './src/store/store';
import { colors, type } from './src/theme';

interface AppProps extends GateProps {
  device: Device;
}

/** Keeps the title bar's back button uncovered. */
const FLASH_TOP_MARGIN = 64;

function Flashes() {
  // Its animation needs the native driver, which a browser lacks.
  const animated = Platform.OS !== 'web';
  return (
    <FlashMessage
      animated={animated}
      position="top"
      floating
      statusBarHeight={useSafeAreaInsets().top + FLASH_TOP_MARGIN}
      titleStyle={styles.flash}
    />
  );
}

function App({ device, ...gate }: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <DeviceContext value={device}>
              <StatusBar barStyle="light-content" />
              <ErrorBoundary FallbackComponent={Mishap}>
                <Opening open={() => openStore(device.openStorage('jobwren'), flashNotStored)}>
                  {store => (
                    <Provider store={store}>
                      <Gate {...gate} />
                    </Provider>
                  )}
                </Opening>
              </ErrorBoundary>
              <Flashes />
            </DeviceContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Registers the app under the name that both native projects start. */
export const registerApp = (props: AppProps) =>
  AppRegistry.registerComponent('main', () => () => <App {...props} />);

const styles = StyleSheet.create({ flash: { ...type.strong, color: colors.inverse } });
