import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAccent } from '../../hooks/contexts';
import { useGo } from '../../hooks/navigation';
import { colors, size, space } from '../../theme';
import { Inline, Stack } from './Layout';
import { RoundButton } from './RoundButton';
import { SyncPill } from './SyncPill';
import { Txt } from './Txt';

export interface TitleBarProps {
  title: string;
  subtitle?: string;
  /** Stands before the title of a tab, which has no back button. */
  leading?: ReactNode;
  /** Round buttons, each with `onBand`. */
  actions?: ReactNode;
  /** More on the band, below the title. */
  band?: ReactNode;
}

export function TitleBar({ title, subtitle, leading, actions, band }: TitleBarProps) {
  const { t } = useTranslation();
  const go = useGo();
  const isPushed = go.getState().type === 'stack';
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={{ backgroundColor: useAccent().strong }}>
      <Stack gap="xs" style={[styles.bar, isPushed && styles.pushed]}>
        <Inline style={styles.row}>
          {isPushed ? (
            <RoundButton onBand label={t('common.back')} icon={ArrowLeft} onPress={go.goBack} />
          ) : (
            leading
          )}
          <Stack gap="none" grow>
            <Txt variant="heading" role="heading" color={colors.inverse} numberOfLines={1}>
              {title}
            </Txt>
            {!!subtitle && (
              <Txt variant="meta" color={colors.inverseQuiet} numberOfLines={1}>
                {subtitle}
              </Txt>
            )}
          </Stack>
          <SyncPill />
          {!!actions && <Inline gap="none">{actions}</Inline>}
        </Inline>
        {band}
      </Stack>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: space.lg, paddingRight: space.md, paddingVertical: space.md },
  pushed: { paddingLeft: space.md },
  row: { minHeight: size.touch },
});
