import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme';
import { Initials, Inline, Stack, Surface, Txt } from '../common';
import { ContactActions } from './ContactActions';

interface ContactCardProps {
  contactName?: string;
  address?: string;
  phone?: string;
  email?: string;
  onEdit(): void;
  children?: ReactNode;
}

export function ContactCard({
  contactName,
  address,
  phone,
  email,
  onEdit,
  children,
}: ContactCardProps) {
  const { t } = useTranslation();
  const isReachable = !!(phone || email);
  const hasIdentity = !!(contactName || address);
  return (
    <Surface
      title={t('sales.contactCard')}
      action={!isReachable && { label: t('sales.addContactDetails'), icon: Plus, onPress: onEdit }}
    >
      {hasIdentity && (
        <Inline gap="md">
          {!!contactName && <Initials name={contactName} />}
          <Stack gap="none" grow>
            {!!contactName && <Txt variant="strong">{contactName}</Txt>}
            {!!address && <Txt selectable>{address}</Txt>}
          </Stack>
        </Inline>
      )}
      {!hasIdentity && !isReachable && (
        <Txt color={colors.quiet}>{t('sales.noContactDetails')}</Txt>
      )}
      <ContactActions phone={phone} email={email} />
      {children}
    </Surface>
  );
}
