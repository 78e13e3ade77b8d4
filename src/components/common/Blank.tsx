import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAccent } from '../../hooks/contexts';
import { colors, space } from '../../theme';
import { ActionButton, type Action } from './ActionButton';
import { Glyph } from './Glyph';
import { Stack } from './Layout';
import { Txt } from './Txt';

export interface BlankProps {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  hint?: string;
  action?: Action;
}

/** Stands where there is nothing to show. */
export function Blank({ icon, title, hint, action }: BlankProps) {
  return (
    <Stack gap="sm" style={styles.blank}>
      <Glyph icon={icon} />
      <Txt variant="section" center>
        {title}
      </Txt>
      {!!hint && (
        <Txt color={colors.quiet} center>
          {hint}
        </Txt>
      )}
      {action && <ActionButton look="tinted" {...action} style={styles.action} />}
    </Stack>
  );
}

export function Waiting() {
  const { t } = useTranslation();
  return (
    <Stack gap="sm" style={styles.blank}>
      <ActivityIndicator aria-hidden size="large" color={useAccent().strong} />
      <Txt color={colors.quiet}>{t('common.loading')}</Txt>
    </Stack>
  );
}

const styles = StyleSheet.create({
  blank: { alignItems: 'center', padding: space.xl },
  action: { marginTop: space.sm },
});
