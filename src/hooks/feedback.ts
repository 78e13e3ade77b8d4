import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';
import { Refusal } from '@jobwren/domain/core/refusal';
import { SessionEnded, Unreachable } from '../api/api';
import { i18n } from '../i18n';
import { NotStored } from '../services/replica';
import { tones, type Tone } from '../theme';

export function flash(message: string, tone: Tone = 'good', onPress?: () => void): void {
  AccessibilityInfo.announceForAccessibility(message);
  showMessage({
    message,
    backgroundColor: tones[tone].strong,
    duration: tone === 'good' ? 2000 : 5000,
    onPress,
  });
}

/** What went wrong, in words for the user. */
export function explain(error: unknown): string {
  if (error instanceof Refusal) {
    return error.problem.detail;
  }
  if (error instanceof Unreachable) {
    return i18n.t('common.needsConnection');
  }
  if (error instanceof SessionEnded) {
    return i18n.t('auth.expired');
  }
  if (error instanceof NotStored) {
    return i18n.t('common.notStored');
  }
  console.error(error);
  return i18n.t('common.unexpected');
}

export const flashFailure = (error: unknown) => flash(explain(error), 'danger');

export const flashNotStored = () => flashFailure(new NotStored());
