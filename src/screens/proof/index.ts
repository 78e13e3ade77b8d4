import type { Screens } from '../../hooks/navigation';
import { SignatureScreen } from './SignatureScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Signature: { jobId: string };
    }
  }
}

export const proofScreens: Screens = { Signature: SignatureScreen };
