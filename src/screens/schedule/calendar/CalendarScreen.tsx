import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { RECENT_DAYS } from '@jobwren/domain/records/families';
import { getBookedSpan, getMovedSpan } from '@jobwren/domain/schedule/bookings';
import { getWorkday } from '@jobwren/domain/schedule/workingTime';
import { addMinutes, countDaysBetween } from '@jobwren/domain/time/zone';
import {
  ActionButton,
  Banner,
  Chips,
  Inline,
  Page,
  RoundButton,
  Stack,
} from '../../../components/common';
import { WeekNavigator } from '../../../components/schedule/WeekNavigator';
import { useBusiness, useIsOffice } from '../../../hooks/business';
import type { ScreenProps } from '../../../hooks/navigation';
import { useRemembered } from '../../../hooks/remembered';
import { useToday } from '../../../hooks/time';
import { colors, space } from '../../../theme';
import { BookingSheet } from '../BookingSheet';
import type { BoardTask } from './boardLayout';
import { CalendarBoard, type CalendarView } from './CalendarBoard';
import { DayStrip } from './DayStrip';

const VIEWS: CalendarView[] = ['day', 'week'];

export function CalendarScreen({ route, navigation }: ScreenProps<'Calendar'>) {
  const { t } = useTranslation();
  const business = useBusiness();
  const isOffice = useIsOffice();
  const today = useToday();
  const [day, setDay] = useState(route.params?.day ?? today);
  const [view, setView] = useRemembered<CalendarView>('schedule/view', isOffice ? 'day' : 'week');
  const [selection, setSelection] = useState<BoardTask>();
  const { start } = getWorkday(day, business);
  const conflictNames = selection?.item?.conflicts.map(task => task.name).join(', ');

  return (
    <Page
      layout="fill"
      title={t('schedule.calendar')}
      actions={
        isOffice && (
          <RoundButton
            onBand
            label={t('schedule.addEvent')}
            icon={CalendarPlus}
            onPress={() => navigation.push('TaskForm', { start, end: addMinutes(start, 60) })}
          />
        )
      }
    >
      <SafeAreaView edges={['bottom']} style={styles.content}>
        <Stack gap="none" style={styles.controls}>
          <Inline style={styles.viewRow}>
            <Chips
              options={VIEWS.map(value => ({ value, label: t(`schedule.views.${value}`) }))}
              value={view}
              onChange={setView}
            />
            <ActionButton look="plain" label={t('schedule.today')} onPress={() => setDay(today)} />
          </Inline>
          <WeekNavigator day={day} onChange={setDay} />
          {view === 'day' && <DayStrip selectedDay={day} onChange={setDay} />}
          {countDaysBetween(day, today) > RECENT_DAYS && (
            <Banner text={t('schedule.olderHidden', { days: RECENT_DAYS })} />
          )}
        </Stack>
        <CalendarBoard key={view} view={view} day={day} onSelect={setSelection} />
      </SafeAreaView>
      {selection && (
        <BookingSheet
          showsGanttLink
          task={selection.task}
          span={
            getBookedSpan(selection.task, business) ?? getMovedSpan(selection.task, start, business)
          }
          warning={conflictNames && t('schedule.doubleBookedWith', { names: conflictNames })}
          onClose={() => setSelection(undefined)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, backgroundColor: colors.surface },
  controls: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  viewRow: { justifyContent: 'space-between', paddingLeft: space.xs, marginRight: -space.md },
});
