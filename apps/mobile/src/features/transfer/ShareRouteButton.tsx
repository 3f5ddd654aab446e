import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { useAccount } from '../shell/contexts';

export function ShareRouteButton({ sessionId }: { sessionId: string }): ReactNode {
  const { transfer } = useAccount();
  return (
    <Button
      label="Export route as GPX"
      variant="secondary"
      icon="export-variant"
      onPress={() => transfer.shareRoute(sessionId)}
    />
  );
}
