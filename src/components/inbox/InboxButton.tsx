import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../hooks/business';
import { useRecords } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { colors, radius, space } from '../../theme';
import { RoundButton, Txt } from '../common';

const MAX_BADGE_COUNT = 9;

/** The bell for a title bar, with the number of unread notices. */
export function InboxButton() {
  const { t } = useTranslation();
  const navigation = useGo();
  const count = useRecords('notices', { readAt: null, userId: useMe().id }).length;
  return (
    <View>
      <RoundButton
        onBand
        icon={Bell}
        label={count > 0 ? t('inbox.withUnreadCount', { count }) : t('inbox.title')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Txt variant="caption" color={colors.inverse} maxFontSizeMultiplier={1} center>
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
          </Txt>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 20,
    paddingHorizontal: space.xs,
    borderWidth: 2,
    borderColor: colors.inverse,
    borderRadius: radius.round,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
});
