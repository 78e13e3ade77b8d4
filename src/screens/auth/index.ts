import type { Screens } from '../../hooks/navigation';
import { CodeScreen } from './CodeScreen';
import { ForgotScreen } from './ForgotScreen';
import { ServerScreen } from './ServerScreen';
import { SetUpScreen } from './SetUpScreen';
import { SignInScreen } from './SignInScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      SignIn: undefined;
      SetUp: undefined;
      Forgot: { email: string };
      Code: { email: string; justSent?: boolean };
      Server: undefined;
    }
  }
}

export const authScreens: Screens = {
  SignIn: SignInScreen,
  SetUp: SetUpScreen,
  Forgot: ForgotScreen,
  Code: CodeScreen,
  Server: ServerScreen,
};
