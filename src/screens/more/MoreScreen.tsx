import { CommonActions } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { ActionButton, ActionRow, Initials, ItemRow, Page, Section } from '../../components/common';
import { useBusiness, useMe } from '../../hooks/business';
import { useGo } from '../../hooks/navigation';
import { menuSections } from './menu';
import { useSignOut } from './useSignOut';

export function MoreScreen() {
  const { t } = useTranslation();
  const [me, go, signOut] = [useMe(), useGo(), useSignOut()];
  const sections = menuSections
    .map(({ title, items }) => ({
      title,
      items: items.filter(item => item.roles.includes(me.role)),
    }))
    .filter(section => section.items.length > 0);
  return (
    <Page title={t('common.tabs.More')} subtitle={useBusiness().name} layout="form">
      <Section>
        <ItemRow
          leading={<Initials name={me.name} />}
          title={me.name}
          meta={[t(`common.roles.${me.role}`), me.email]}
        />
      </Section>
      {sections.map(section => (
        <Section key={section.title} title={t(section.title)}>
          {section.items.map(({ screen, title, hint, icon }) => (
            <ActionRow
              key={screen}
              icon={icon}
              label={t(title)}
              hint={t(hint)}
              onPress={() => go.dispatch(CommonActions.navigate(screen))}
            />
          ))}
        </Section>
      ))}
      <ActionButton look="tinted" icon={LogOut} label={t('more.signOut')} onPress={signOut} />
    </Page>
  );
}
