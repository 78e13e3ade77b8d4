import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Inline, Tappable, Txt } from '../../components/common';
import { useFormats } from '../../hooks/business';
import { useRecord } from '../../hooks/local';
import { colors, radius, shadows, size, space } from '../../theme';
import { useLastMove } from './useBookingMove';

/** Floats over a grid. It shows `dragText` during a drag, and offers to undo the move afterwards. */
export function MoveSnackbar({ dragText }: { dragText?: string }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { lastMove, undoMove, dismissMove } = useLastMove();
  const task = useRecord('tasks', lastMove?.taskId);

  if (dragText) {
    return (
      <Inline role="status" style={[styles.snackbar, styles.inert]}>
        <Txt variant="label" color={colors.inverse} grow style={styles.text}>
          {dragText}
        </Txt>
      </Inline>
    );
  }
  if (!lastMove || !task?.start) {
    return null;
  }
  const pushedCount = lastMove.bookings.filter(({ id }) => id !== task.id).length;
  return (
    <Inline role="status" aria-live="polite" gap="none" style={styles.snackbar}>
      <Txt variant="label" color={colors.inverse} grow numberOfLines={3} style={styles.text}>
        {t('schedule.moved', { name: task.name, start: formats.dayAndTime(task.start) })}
        {pushedCount > 0 && ` ${t('schedule.pushed', { count: pushedCount })}`}
      </Txt>
      <Tappable onPress={() => undoMove(lastMove)} style={styles.action}>
        <Txt variant="strong" color={colors.inverse}>
          {t('schedule.undo')}
        </Txt>
      </Tappable>
      <Tappable aria-label={t('schedule.dismiss')} onPress={dismissMove} style={styles.action}>
        <X size={size.icon} color={colors.inverse} />
      </Tappable>
    </Inline>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.md,
    maxWidth: size.formWidth,
    borderRadius: radius.control,
    backgroundColor: colors.text,
    ...shadows.raised,
  },
  inert: { pointerEvents: 'none' },
  text: { padding: space.md },
  action: {
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
