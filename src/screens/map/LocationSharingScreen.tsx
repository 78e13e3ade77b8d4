import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import Navigation from 'lucide-react-native/icons/navigation';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import {
  ActionButton,
  Banner,
  Glyph,
  Inline,
  Page,
  Stack,
  Surface,
  Txt,
} from '../../components/common';
import { LocationSharingStatus } from '../../components/map/LocationSharingStatus';
import { useBusiness } from '../../hooks/business';
import { useAccent } from '../../hooks/contexts';
import { useRunningEntry } from '../../hooks/jobs';
import {
  useLocationConsent,
  useLocationTracker,
  useSharingStatus,
} from '../../hooks/locationSharing';
import { useGo } from '../../hooks/navigation';
import { radius, space } from '../../theme';

const TOPICS = [
  { name: 'when', icon: Clock },
  { name: 'team', icon: Users },
  { name: 'clients', icon: Mail },
  { name: 'stored', icon: ShieldCheck },
] as const;

function ConsentButtons() {
  const { t } = useTranslation();
  const go = useGo();
  const tracker = useLocationTracker();
  const [consent, setConsent] = useLocationConsent();

  function acceptSharing() {
    setConsent('accepted');
    go.goBack();
    return tracker.requestPermission();
  }

  function declineSharing() {
    setConsent('declined');
    go.goBack();
  }

  return consent === 'accepted' ? (
    <ActionButton look="danger" label={t('map.consent.stop')} onPress={declineSharing} />
  ) : (
    <Inline wrap>
      <ActionButton look="tinted" label={t('map.consent.decline')} onPress={declineSharing} />
      <ActionButton grow label={t('map.consent.accept')} onPress={acceptSharing} />
    </Inline>
  );
}

/** The disclosure that both app stores require before a request for background location. */
export function LocationSharingScreen() {
  const { t } = useTranslation();
  const accent = useAccent();
  const business = useBusiness().name;
  const isClockedIn = !!useRunningEntry();
  const isDenied = useSharingStatus() === 'denied';
  const [consent] = useLocationConsent();
  return (
    <Page
      title={t('map.consent.title')}
      subtitle={isClockedIn ? t('map.consent.clockedIn') : undefined}
      layout="form"
      footer={<ConsentButtons />}
    >
      {isDenied && <LocationSharingStatus />}
      <Stack gap="sm" style={styles.hero}>
        <View aria-hidden style={[styles.heroIcon, { backgroundColor: accent.tint }]}>
          <Navigation size={28} color={accent.strong} />
        </View>
        <Txt variant="heading" center>
          {t(consent === 'accepted' ? 'map.consent.acceptedHeading' : 'map.consent.heading')}
        </Txt>
      </Stack>
      <Surface>
        {TOPICS.map(({ name, icon }) => (
          <Inline key={name} gap="md" top>
            <Glyph icon={icon} />
            <Stack gap="none" grow>
              <Txt variant="strong">{t(`map.consent.${name}.title`)}</Txt>
              <Txt>{t(`map.consent.${name}.text`, { business })}</Txt>
            </Stack>
          </Inline>
        ))}
      </Surface>
      {consent !== 'accepted' && !isDenied && (
        <Banner text={t(Platform.OS === 'ios' ? 'map.consent.nextOnIos' : 'map.consent.next')} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingVertical: space.sm },
  heroIcon: { padding: space.lg, borderRadius: radius.round },
});
