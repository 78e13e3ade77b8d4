import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { dotted, Tappable, Txt } from '../../../components/common';
import { useFormats } from '../../../hooks/business';
import { useRemembered } from '../../../hooks/remembered';
import { colors, size, space } from '../../../theme';
import { Draggable } from '../grid/Draggable';
import type { DragHandlers } from '../grid/useGridDrag';
import type { BoardTask } from './boardLayout';
import { BookingCard, useJobTitle } from './BookingCard';
import { useUnscheduledTasks } from './useCalendarData';

const CARD_SIZE = { width: 152, height: 64 };
const TALL_SCREEN_HEIGHT = 700;

type TrayCardProps = Pick<BoardTask, 'task'> & Omit<UnscheduledTrayProps, 'isDragging'>;

function TrayCard({ task, handlers, onSelect }: TrayCardProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const jobTitle = useJobTitle(task);
  const estimate =
    Number(task.estHours) > 0
      ? t('common.hours', { hours: formats.hours(task.estHours) })
      : t('schedule.noEstimate');
  return (
    <Draggable<BoardTask>
      item={{ task }}
      handlers={handlers}
      label={t('schedule.unscheduledTask', { name: dotted(task.name, estimate, jobTitle) })}
      onPress={() => onSelect({ task })}
      style={CARD_SIZE}
    >
      <BookingCard task={task} timeText={estimate} height={CARD_SIZE.height} />
    </Draggable>
  );
}

interface UnscheduledTrayProps {
  handlers: DragHandlers<BoardTask>;
  isDragging: boolean;
  onSelect(selection: BoardTask): void;
}

export const UnscheduledTray = memo(({ handlers, isDragging, onSelect }: UnscheduledTrayProps) => {
  const { t } = useTranslation();

  const tasks = useUnscheduledTasks();
  const isTallScreen = useWindowDimensions().height >= TALL_SCREEN_HEIGHT;
  const [isExpanded, setIsExpanded] = useRemembered('schedule/isTrayExpanded', isTallScreen);
  const Chevron = isExpanded ? ChevronDown : ChevronUp;
  return (
    <View style={styles.tray}>
      <Tappable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Txt variant="strong">{t('schedule.unscheduled', { count: tasks.length })}</Txt>
        <Txt variant="meta" grow numberOfLines={1} style={styles.hint}>
          {t('schedule.dragHint')}
        </Txt>
        {tasks.length > 0 && <Chevron size={size.icon} color={colors.quiet} />}
      </Tappable>
      {isExpanded && tasks.length > 0 && (
        <FlatList
          horizontal
          data={tasks}
          scrollEnabled={!isDragging}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.cards}
          renderItem={({ item: task }) => (
            <TrayCard task={task} handlers={handlers} onSelect={onSelect} />
          )}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tray: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  header: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  hint: { textAlign: 'right' },
  cards: { gap: space.xs, paddingHorizontal: space.md, paddingBottom: space.sm },
});
