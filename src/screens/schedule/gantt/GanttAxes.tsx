import { range } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlannedTask } from '@jobwren/domain/schedule/plan';
import { getWeekRange } from '@jobwren/domain/time/dateRange';
import { getInstantAtMinute } from '@jobwren/domain/time/zone';
import { dotted, Tappable, Txt } from '../../../components/common';
import { useFormats, useNames } from '../../../hooks/business';
import { useToday } from '../../../hooks/time';
import { colors, space, type } from '../../../theme';
import type { Frame } from '../grid/gridController';
import { MAX_GRID_FONT_SCALE } from '../grid/ScrollGrid';
import { getProgress, ROW_HEIGHT } from './bars';
import type { TimeAxis } from './timeAxis';

const LABEL_STEP_HOURS = 2;
const LABEL_WIDTH = 112;

const textProps = {
  variant: 'caption',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_GRID_FONT_SCALE,
} as const;

function HourTicks({ axis, day }: { axis: TimeAxis; day: string }) {
  const formats = useFormats();
  const { startMinute, dayMinutes, dayWidth, hours } = axis;
  const lastHour = Math.floor((startMinute + dayMinutes) / 60) - 1;
  return range(Math.ceil(startMinute / 60), lastHour, LABEL_STEP_HOURS).map(hour => (
    <Txt
      {...textProps}
      key={hour}
      style={[styles.hour, { left: ((hour * 60 - startMinute) / dayMinutes) * dayWidth }]}
    >
      {formats.hour(getInstantAtMinute(day, hour * 60, hours.timeZone))}
    </Txt>
  ));
}

function DateLabel({ axis, index }: { axis: TimeAxis; index: number }) {
  const formats = useFormats();
  const { days, dayWidth, zoom } = axis;
  const day = days[index] as string;
  const color = day === useToday() ? colors.danger : colors.text;
  const left = index * dayWidth;
  if (zoom === 'hours') {
    return (
      <View style={[styles.date, { left, width: dayWidth }]}>
        <Txt {...textProps} color={color}>
          {formats.day(day)}
        </Txt>
        <HourTicks axis={axis} day={day} />
      </View>
    );
  }
  const startsWeek = (days[index - 1] ?? day) < getWeekRange(day).from;
  return (
    (zoom === 'days' || startsWeek) && (
      <View style={[styles.date, { left, width: LABEL_WIDTH }]}>
        <Txt {...textProps}>{formats.weekday(day)}</Txt>
        <Txt {...textProps} color={color}>
          {formats.dayAndMonth(day)}
        </Txt>
      </View>
    )
  );
}

/** The dates of the columns within `region`. */
export const DateLabels = memo(({ axis, region }: { axis: TimeAxis; region: Frame }) => {
  const firstIndex = Math.floor(region.left / axis.dayWidth);
  const endIndex = Math.min(
    axis.days.length,
    Math.ceil((region.left + region.width) / axis.dayWidth),
  );
  return range(firstIndex, endIndex).map(index => (
    <DateLabel key={index} axis={axis} index={index} />
  ));
});

interface TaskLabelsProps {
  plan: PlannedTask[];
  onSelect(taskId: string): void;
}

export const TaskLabels = memo(({ plan, onSelect }: TaskLabelsProps) => {
  const { t } = useTranslation();
  const getNames = useNames();
  return plan.map(({ task }) => {
    const percent = Math.round(getProgress(task) * 100);
    const progressText =
      task.status === 'done' ? t('common.done') : t('schedule.percent', { percent });
    return (
      <Tappable key={task.id} onPress={() => onSelect(task.id)} style={styles.task}>
        <Txt {...textProps} color={colors.text} numberOfLines={2}>
          {task.name}
        </Txt>
        <Txt {...textProps} style={styles.detail}>
          {dotted(
            percent > 0 && progressText,
            getNames(...task.assigneeIds) || t('schedule.unassigned'),
          )}
        </Txt>
      </Tappable>
    );
  });
});

const styles = StyleSheet.create({
  date: { position: 'absolute', top: 0, bottom: 0, paddingTop: space.xs, paddingLeft: space.xs },
  hour: { position: 'absolute', bottom: space.xs, paddingLeft: space.xs },
  task: {
    height: ROW_HEIGHT,
    justifyContent: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.sunken,
  },
  detail: { fontFamily: type.meta.fontFamily },
});
