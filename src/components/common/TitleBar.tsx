import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAccent } from '../../hooks/contexts';
import { useGo } from '../../hooks/navigation';
import { useSyncState } from '../../hooks/sync';
import { colors, size, space } from '../../theme';
import { Inline, Stack, useIsWide } from './Layout';
import { Pill } from './Pill';
import { RoundButton } from './RoundButton';
import { SyncPill } from './SyncPill';
import { MAX_BAR_FONT_SCALE, MaxFontScaleContext, Txt } from './Txt';

export interface TitleBarProps {
  title: string;
  subtitle?: string;
  /** Stands before the title of a tab, which has no back button. */
  leading?: ReactNode;
  /** Round buttons, each with `onBand`. */
  actions?: ReactNode;
  /** A pill below the title. The sync state moves beside it, which leaves the title more room. */
  badge?: string;
  /** More on the band, below the title. */
  band?: ReactNode;
}

const MAX_SHORT_TITLE_LENGTH = 25;

export function TitleBar({ title, subtitle, leading, actions, badge, band }: TitleBarProps) {
  const { t } = useTranslation();
  const go = useGo();
  const isPushed = go.getState().type === 'stack';
  const isLongTitle = title.length > MAX_SHORT_TITLE_LENGTH;
  const { online, refused } = useSyncState();
  const [hasSeveralActions, setHasSeveralActions] = useState(false);
  const isCrowded = !useIsWide() && hasSeveralActions;
  // The brief "1 unsent" after a save stays beside the title, so that the page does not jump.
  const hasSecondRow = !!badge || (isCrowded && (!online || refused > 0));
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={{ backgroundColor: useAccent().strong }}>
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <Stack gap="sm" style={[styles.bar, isPushed && styles.pushed]}>
          <Inline style={styles.row}>
            {isPushed ? (
              <RoundButton onBand label={t('common.back')} icon={ArrowLeft} onPress={go.goBack} />
            ) : (
              leading
            )}
            <Stack gap="none" grow>
              <Txt
                variant={isLongTitle ? 'section' : 'heading'}
                role="heading"
                color={colors.inverse}
                numberOfLines={isLongTitle ? 2 : 1}
                adjustsFontSizeToFit
                minimumFontScale={0.8}
              >
                {title}
              </Txt>
              {!!subtitle && (
                <Txt variant="meta" color={colors.inverseQuiet} numberOfLines={1}>
                  {subtitle}
                </Txt>
              )}
            </Stack>
            {!hasSecondRow && <SyncPill />}
            {!!actions && (
              <Inline
                gap="none"
                onLayout={event =>
                  setHasSeveralActions(event.nativeEvent.layout.width > 1.5 * size.touch)
                }
              >
                {actions}
              </Inline>
            )}
          </Inline>
          {hasSecondRow && (
            <Inline>
              <Inline grow>{!!badge && <Pill label={badge} numberOfLines={1} />}</Inline>
              <SyncPill />
            </Inline>
          )}
          {band}
        </Stack>
      </MaxFontScaleContext>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: space.lg, paddingRight: space.md, paddingVertical: space.md },
  pushed: { paddingLeft: space.md },
  row: { minHeight: size.touch },
});
