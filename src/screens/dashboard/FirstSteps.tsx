import Briefcase from 'lucide-react-native/icons/briefcase';
import Clock from 'lucide-react-native/icons/clock';
import Settings from 'lucide-react-native/icons/settings';
import Tags from 'lucide-react-native/icons/tags';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { ActionRow, Section } from '../../components/common';
import { useMe } from '../../hooks/business';
import { useLocal } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { useRemembered } from '../../hooks/remembered';
import { useSyncState } from '../../hooks/sync';
import type { Records } from '../../services/recordStore';

function readCompletedSteps(records: Records, userId: string) {
  return {
    details: records.list('business').some(business => !!business.bankDetails),
    rates: Number(records.get('users', userId)?.chargeRate) > 0,
    staff: records.list('users').length > 1,
    prices: records.list('suppliers').some(supplier => !!supplier.editionId),
    lead: records.list('leads').length > 0,
    job: records.list('jobs').length > 0,
  };
}

/** The admin's onboarding checklist. Renders nothing once it is complete or hidden. */
export function FirstSteps() {
  const { t } = useTranslation();
  const go = useGo();
  const userId = useMe().id;
  const { loaded } = useSyncState();
  const [isHidden, setIsHidden] = useRemembered('dashboard/firstStepsHidden', false);
  const completed = useLocal(['completedFirstSteps', userId], records =>
    readCompletedSteps(records, userId),
  );
  if (!loaded || isHidden || Object.values(completed).every(Boolean)) {
    return null;
  }

  const steps = [
    { name: 'details', icon: Settings, onPress: () => go.navigate('Business') },
    { name: 'rates', icon: Clock, onPress: () => go.navigate('StaffMember', { id: userId }) },
    { name: 'staff', icon: UserPlus, onPress: () => go.navigate('Invite') },
    { name: 'prices', icon: Tags, onPress: () => go.navigate('PriceLists') },
    { name: 'lead', icon: TrendingUp, onPress: () => go.navigate('LeadForm', {}) },
    { name: 'job', icon: Briefcase, onPress: () => go.navigate('NewJob', {}) },
  ] as const;
  const remainingSteps = steps.filter(step => !completed[step.name]);
  const doneCount = steps.length - remainingSteps.length;
  return (
    <Section
      title={t('dashboard.firstSteps.title', { doneCount, stepCount: steps.length })}
      action={{ label: t('dashboard.firstSteps.hide'), onPress: () => setIsHidden(true) }}
    >
      {remainingSteps.map(({ name, icon, onPress }) => (
        <ActionRow
          key={name}
          icon={icon}
          label={t(`dashboard.firstSteps.${name}`)}
          hint={t(`dashboard.firstSteps.${name}Hint`)}
          onPress={onPress}
        />
      ))}
    </Section>
  );
}
