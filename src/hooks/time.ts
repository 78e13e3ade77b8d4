import { useEffect, useState } from 'react';
import { dayOf } from '@jobwren/domain/time/zone';
import { useBusiness } from './business';

/** The present instant, renewed every so many seconds. Keep it in the smallest part that needs it. */
export function useNow(everySeconds = 60): string {
  const [now, setNow] = useState(() => new Date().toISOString());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date().toISOString()), everySeconds * 1000);
    return () => clearInterval(timer);
  }, [everySeconds]);
  return now;
}

/** Today, in the business's zone. */
export const useToday = () => dayOf(useNow(), useBusiness().timeZone);
