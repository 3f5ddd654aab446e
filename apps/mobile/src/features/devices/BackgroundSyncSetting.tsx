import type { ReactNode } from 'react';
import { SwitchRow } from '../../ui/SwitchRow';
import { useAccount, useUser } from '../shell/contexts';

export function BackgroundSyncSetting(): ReactNode {
  const { profile } = useAccount();
  return (
    <SwitchRow
      title="Background sync"
      subtitle="Receives readings and syncs them while the app is closed. This uses more battery."
      value={useUser().profile.backgroundSync}
      onChange={(backgroundSync) => profile.update({ backgroundSync })}
    />
  );
}
