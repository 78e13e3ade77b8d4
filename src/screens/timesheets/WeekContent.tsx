import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Waiting } from '../../components/common';
import { cardStyle } from '../../components/common/Surface';
import { WeekNavigator } from '../../components/schedule/WeekNavigator';
import { explain } from '../../hooks/feedback';
import { space } from '../../theme';
import type { OlderEntries } from './useTimesheets';

interface WeekContentProps {
  day: string;
  onChangeDay(day: string): void;
  older: OlderEntries;
  children: ReactNode;
}

/** The week navigator, then `children` once an older week has been fetched or has failed to be. */
export function WeekContent({ day, onChangeDay, older, children }: WeekContentProps) {
  const { t } = useTranslation();
  return (
    <>
      <View style={[cardStyle, styles.navigator]}>
        <WeekNavigator day={day} onChange={onChangeDay} />
      </View>
      {older.error && (
        <Banner
          tone="warning"
          text={`${t('timesheets.olderIncomplete')} ${explain(older.error)}`}
          action={{ label: t('common.retry'), onPress: older.retry }}
        />
      )}
      {older.isLoading ? <Waiting /> : children}
    </>
  );
}

const styles = StyleSheet.create({
  navigator: { paddingHorizontal: space.sm, paddingVertical: space.xs },
});
