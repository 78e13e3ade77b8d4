import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { showMessage } from 'react-native-flash-message';
import type { Row } from '@jobwren/domain/records/collections';
import { buildReminderMessage } from '@jobwren/domain/sales/reminders';
import type { PushGateway, PushMessage, PushSession } from '../src/device/pushGateway';
import { colors, type } from '../src/theme';

const POLL_INTERVAL_MS = 1000;
const DISPLAY_DURATION_MS = 10_000;
/** As with a push service, a message that could not be delivered within this time is dropped. */
const TIME_TO_LIVE_MS = 60 * 60 * 1000;

function isDeliverable({ at }: Row<'reminders'>): boolean {
  const ageMs = Date.now() - Date.parse(at);
  return ageMs >= 0 && ageMs < TIME_TO_LIVE_MS;
}

/** Shows due reminders from the local records as flash messages, while the app is open. */
export function createLocalPushGateway({ userId, records }: PushSession): PushGateway {
  const deliveryLog = createAsyncStorage('jobwren-local-push');
  let registeredToken: string | undefined;

  /** Returns the next undelivered message, and logs it so that a restart does not repeat it. */
  async function takeNextMessage(): Promise<PushMessage | undefined> {
    const reminders = await records.list('reminders', { userId });
    for (const reminder of reminders.filter(isDeliverable)) {
      const key = `${registeredToken}/${reminder.id}`;
      const lead = await records.get('leads', reminder.leadId);
      if (lead && !(await deliveryLog.getItem(key))) {
        await deliveryLog.setItem(key, reminder.at);
        return { ...buildReminderMessage(lead), target: { kind: 'leads', id: lead.id } };
      }
    }
  }

  return {
    async register(deviceToken) {
      registeredToken = deviceToken;
    },

    onMessage(handler) {
      // Only one flash message is visible at a time, so the next one waits for this timestamp.
      let displayEndsAt = 0;
      const timer = setInterval(async () => {
        const message = registeredToken && Date.now() >= displayEndsAt && (await takeNextMessage());
        if (message) {
          displayEndsAt = Date.now() + DISPLAY_DURATION_MS;
          showMessage({
            message: message.title,
            description: message.body,
            backgroundColor: colors.brand,
            textStyle: { ...type.body, color: colors.inverse },
            duration: DISPLAY_DURATION_MS,
            onPress: () => handler(message),
          });
        }
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
