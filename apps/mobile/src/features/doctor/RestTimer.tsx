import { SECOND_MS } from '@health/domain/time/durations';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { useAccount } from '../shell/contexts';
import { useNow } from '../shell/useNow';

interface Props {
  title: string;
  durationMs: number;
  onEnd: () => void;
}

/** Counts by the clock, so it stays right if the app is put away meanwhile. */
export function RestTimer({ title, durationMs, onEnd }: Props): ReactNode {
  const { restAids } = useAccount().ports;
  const now = useNow(SECOND_MS / 4).at;
  const [endAt] = useState(now + durationMs);
  const leftS = Math.max(0, Math.ceil((endAt - now) / SECOND_MS));

  const end = useEffectEvent(() => {
    restAids.vibrate();
    onEnd();
  });
  useEffect(() => {
    if (leftS === 0) end();
  }, [leftS]);
  useEffect(() => restAids.keepScreenOn(), [restAids]);

  return (
    <Card>
      <Text variant="heading" role="heading" aria-level={2} center>
        {title}
      </Text>
      <Text variant="hero" role="timer" center style={{ fontVariant: ['tabular-nums'] }}>
        {Math.floor(leftS / 60)}:{String(leftS % 60).padStart(2, '0')}
      </Text>
      <ProgressBar label="Rest" fraction={1 - (leftS * SECOND_MS) / durationMs} color="heart" />
      <Button label="Skip the wait" variant="quiet" onPress={onEnd} />
    </Card>
  );
}
