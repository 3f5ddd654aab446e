import { currentMoment, type Moment } from '@health/domain/time/moment';
import { useEffect, useState } from 'react';
import { useAccount } from './contexts';

export function useNow(intervalMs: number): Moment {
  const { clock } = useAccount().ports;
  const [now, setNow] = useState(() => currentMoment(clock));
  useEffect(() => {
    const timer = setInterval(() => setNow(currentMoment(clock)), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return now;
}
