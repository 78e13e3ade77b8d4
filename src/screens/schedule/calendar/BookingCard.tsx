import { clamp } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import type { Row } from '@jobwren/domain/records/collections';
import { Inline, Txt } from '../../../components/common';
import { useRecord } from '../../../hooks/local';
import { colors, space, tones, type, type Tone } from '../../../theme';
import { MAX_GRID_FONT_SCALE } from '../grid/ScrollGrid';

const LINE_HEIGHT = 16;
const VERTICAL_INSET = 12;
const ICON_SIZE = 12;

const toneByStatus = { todo: 'info', in_progress: 'teal', done: 'neutral' } as const;

/** The title of the task's job, or undefined if it only repeats the task's name. */
export function useJobTitle(task: Row<'tasks'>): string | undefined {
  const title = useRecord('jobs', task.jobId)?.title;
  return title === task.name ? undefined : title;
}

function getCardTone(task: Row<'tasks'>, isDoubleBooked?: boolean): Tone {
  if (isDoubleBooked) {
    return 'danger';
  }
  return task.jobId || task.status === 'done' ? toneByStatus[task.status] : 'violet';
}

interface BookingCardProps {
  task: Row<'tasks'>;
  /** The start time, or the estimate of an unscheduled task. */
  timeText: string;
  /** Decides how many lines of text fit. */
  height: number;
  isDoubleBooked?: boolean;
}

export function BookingCard({ task, timeText, height, isDoubleBooked }: BookingCardProps) {
  const jobTitle = useJobTitle(task);
  const { strong, tint } = tones[getCardTone(task, isDoubleBooked)];
  const lineCount = Math.floor((height - VERTICAL_INSET) / LINE_HEIGHT);
  const showsJob = !!jobTitle && lineCount >= 3;
  const nameLineCount = clamp(lineCount - (showsJob ? 2 : 1), 1, 3);
  const textProps = { variant: 'caption', maxFontSizeMultiplier: MAX_GRID_FONT_SCALE } as const;
  return (
    <View style={[styles.card, { backgroundColor: tint, borderLeftColor: strong }]}>
      <Txt {...textProps} color={colors.text} numberOfLines={nameLineCount}>
        {task.name}
      </Txt>
      <Inline gap="xs">
        {isDoubleBooked && <TriangleAlert size={ICON_SIZE} color={strong} />}
        {task.status === 'done' && <Check size={ICON_SIZE} color={strong} />}
        <Txt {...textProps} color={strong} numberOfLines={1}>
          {timeText}
        </Txt>
      </Inline>

      {showsJob && (
        <Txt {...textProps} style={styles.job} numberOfLines={lineCount - nameLineCount - 1}>
          {jobTitle}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    margin: 2,
    padding: space.xs,
    borderLeftWidth: 3,
    borderRadius: space.sm,
    overflow: 'hidden',
  },
  job: { fontFamily: type.meta.fontFamily, color: colors.body },
});
