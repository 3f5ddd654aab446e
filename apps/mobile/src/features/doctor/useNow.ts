import { currentMoment, type Moment } from '@health/domain/time/moment';
import { useEffect, useState } from 'react';
import { useAccount } from '../shell/contexts';

export function useNow(everyMs: number): Moment {
  const { clock } = useAccount().ports;
  const [now, setNow] = useState(() => currentMoment(clock));
  useEffect(() => {
    const timer = setInterval(() => setNow(currentMoment(clock)), everyMs);
    return () => clearInterval(timer);
  }, [clock, everyMs]);
  return now;
}
