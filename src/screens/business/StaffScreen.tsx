import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { Initials, ItemRow, LongList, Page, type PillProps } from '../../components/common';
import { useBusiness, useStaff } from '../../hooks/business';
import { useRecords } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';
import { matchesWords } from '../../utils/search';

export function StaffScreen({ navigation }: ScreenProps<'Staff'>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = matchesWords(query);
  const failed = useRecords('mails', { status: 'failed', kind: 'invite' });

  function pillOf(user: Row<'users'>): PillProps | false {
    if (!user.active) {
      return { label: t('business.deactivated') };
    }
    const bounced = failed.some(mail => mail.parentId === user.id);
    return (
      !user.joinedAt &&
      (bounced
        ? { label: t('business.inviteFailed'), tone: 'danger' }
        : { label: t('business.invited'), tone: 'warning' })
    );
  }

  return (
    <Page title={t('business.staff')} subtitle={useBusiness().name} layout="fill">
      <LongList
        items={useStaff().filter(user => matches(user.name, user.email))}
        keyOf={user => user.id}
        search={{ label: t('business.searchStaff'), value: query, onChange: setQuery }}
        empty={{ icon: Users, title: t('common.noMatches') }}
        add={{ label: t('business.invite'), onPress: () => navigation.navigate('Invite') }}
        renderRow={user => (
          <ItemRow
            card
            leading={<Initials name={user.name} />}
            title={user.name}
            meta={[t(`common.roles.${user.role}`), user.email]}
            pill={pillOf(user)}
            onPress={() => navigation.navigate('StaffMember', { id: user.id })}
          />
        )}
      />
    </Page>
  );
}
