import type { ReactNode } from 'react';
import { SwitchRow } from '../../ui/SwitchRow';
import { useAccount, useUser } from '../shell/contexts';

export function GpsSetting(): ReactNode {
  const account = useAccount();
  return (
    <SwitchRow
      title="GPS during activities"
      subtitle="Records your route, also in the background. This can drain the battery heavily."
      value={useUser().profile.backgroundGps}
      onChange={(backgroundGps) => account.profile.update({ backgroundGps })}
    />
  );
}
