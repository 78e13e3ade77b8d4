import { sortBy } from 'es-toolkit';
import { addDays, instantAt } from '@jobwren/domain/time/zone';
import { useBusiness, useMe } from './business';
import { useLocal } from './local';
import { useNow, useToday } from './time';

const DUE_CHECK_INTERVAL_SECONDS = 10;

export function useIsDue(instant: string | null): boolean {
  const now = useNow(DUE_CHECK_INTERVAL_SECONDS);
  return instant !== null && instant <= now;
}

/** The leads that remind the user today or have done so already, earliest first. */
export function useLeadsDueToday() {
  const userId = useMe().id;
  const { timeZone } = useBusiness();
  const endOfToday = instantAt(addDays(useToday(), 1), '00:00', timeZone);
  return useLocal(['leadsDue', userId, endOfToday], records => {
    const reminders = records.list('reminders', { userId }).filter(({ at }) => at < endOfToday);
    return sortBy(reminders, ['at', 'id']).flatMap(
      ({ leadId }) => records.get('leads', leadId) ?? [],
    );
  });
}
