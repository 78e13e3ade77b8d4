import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Connectivity } from '../device';

// Left on, the library asks a Google address whether the internet works. Only our server matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  watch(listener) {
    const stopNetwork = NetInfo.addEventListener(() => listener());
    const foreground = AppState.addEventListener(
      'change',
      state => state === 'active' && listener(),
    );
    return () => {
      stopNetwork();
      foreground.remove();
    };
  },
};
