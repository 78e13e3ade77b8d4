import { Txt } from '../../components/common';
import { useNow } from '../../hooks/time';

function formatDuration(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0');
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${hours}:${minutes}:${seconds}`;
}

/** The time since the instant `since`. It owns the timer, so a tick re-renders only this text. */
export function ElapsedTime({ since, color }: { since: string; color?: string }) {
  const elapsedMs = Date.parse(useNow(1)) - Date.parse(since);
  return (
    <Txt variant="display" role="timer" figures color={color}>
      {formatDuration(Math.max(0, Math.floor(elapsedMs / 1000)))}
    </Txt>
  );
}
