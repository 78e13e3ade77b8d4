import type { Screens } from '../../hooks/navigation';
import { RepeatFormScreen } from './RepeatFormScreen';
import { RepeatScreen } from './RepeatScreen';
import { RepeatsScreen } from './RepeatsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Repeats: undefined;
      Repeat: { id: string };
      /** Edits the repeat `id`, or creates one from the job `jobId`. */
      RepeatForm: { id: string } | { jobId: string };
    }
  }
}

export const repeatScreens: Screens = {
  Repeats: RepeatsScreen,
  Repeat: RepeatScreen,
  RepeatForm: RepeatFormScreen,
};
