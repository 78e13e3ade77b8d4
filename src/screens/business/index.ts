import type { Screens } from '../../hooks/navigation';
import { BusinessDataScreen } from './BusinessDataScreen';
import { BusinessScreen } from './BusinessScreen';
import { DeleteBusinessScreen } from './DeleteBusinessScreen';
import { InviteScreen } from './InviteScreen';
import { StaffMemberScreen } from './StaffMemberScreen';
import { StaffScreen } from './StaffScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Business: undefined;
      BusinessData: undefined;
      DeleteBusiness: undefined;
      Staff: undefined;
      StaffMember: { id: string };
      Invite: undefined;
    }
  }
}

export const businessScreens: Screens = {
  Business: BusinessScreen,
  BusinessData: BusinessDataScreen,
  DeleteBusiness: DeleteBusinessScreen,
  Staff: StaffScreen,
  StaffMember: StaffMemberScreen,
  Invite: InviteScreen,
};
