import type { Screens } from '../../hooks/navigation';
import { BusinessScreen } from './BusinessScreen';
import { InviteScreen } from './InviteScreen';
import { StaffMemberScreen } from './StaffMemberScreen';
import { StaffScreen } from './StaffScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Business: undefined;
      Staff: undefined;
      StaffMember: { id: string };
      Invite: undefined;
    }
  }
}

export const businessScreens: Screens = {
  Business: BusinessScreen,
  Staff: StaffScreen,
  StaffMember: StaffMemberScreen,
  Invite: InviteScreen,
};
