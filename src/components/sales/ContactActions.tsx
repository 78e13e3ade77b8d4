import type { LucideIcon } from 'lucide-react-native';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { buildEmailUrl, buildPhoneUrl } from '@jobwren/domain/sales/contact';
import { flash } from '../../hooks/feedback';
import { radius, size, space, tones, type Tone } from '../../theme';
import { Inline, Tappable, Txt } from '../common';

interface ContactLinkProps {
  icon: LucideIcon;
  tone: Tone;
  text: string;
  label: string;
  url: string;
  /** Shown when no installed app handles `url`. */
  errorMessage: string;
}

function ContactLink({ icon: Icon, tone, text, label, url, errorMessage }: ContactLinkProps) {
  const { strong, tint } = tones[tone];
  return (
    <Tappable
      aria-label={label}
      onPress={() => Linking.openURL(url).catch(() => flash(errorMessage, 'warning'))}
      style={[styles.link, { backgroundColor: tint }]}
    >
      <Icon size={size.icon} color={strong} />
      <Txt variant="strong" color={strong} grow>
        {text}
      </Txt>
    </Tappable>
  );
}

/** Buttons that dial `phone` and compose to `email`. An empty value has no button. */
export function ContactActions({ phone, email }: { phone?: string; email?: string }) {
  const { t } = useTranslation();
  if (!phone && !email) {
    return null;
  }
  return (
    <Inline wrap>
      {!!phone && (
        <ContactLink
          icon={Phone}
          tone="good"
          text={phone}
          label={t('sales.contactActions.call', { phone })}
          url={buildPhoneUrl(phone)}
          errorMessage={t('sales.contactActions.noPhoneApp')}
        />
      )}
      {!!email && (
        <ContactLink
          icon={Mail}
          tone="info"
          text={email}
          label={t('sales.contactActions.email', { email })}
          url={buildEmailUrl(email)}
          errorMessage={t('sales.contactActions.noEmailApp')}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  link: {
    flexGrow: 1,
    flexBasis: 240,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
});
