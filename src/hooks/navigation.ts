import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** Every screen's parameters. Each area declares its own in `src/screens/<area>/index.ts`. */
export type Routes = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export type Screens = { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> };

export const useGo = () => useNavigation<NativeStackNavigationProp<Routes>>();
