import type { CorePorts } from '@health/mobile/src/services/account/corePorts';
import type { ActivityPorts } from '@health/mobile/src/services/activities/ports';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { BenchButton, BenchNumber, BenchSection, BenchToggle } from '../root/controls';
import type { Kit } from '../root/kit';
import { createSimulatedGps, FIX_EVERY_MS, USUAL_KM_PER_HOUR } from './simulatedGps';

export function activityKit({ clock, reportError }: CorePorts): Kit<ActivityPorts> {
  const gps = createSimulatedGps(clock);
  setInterval(() => void gps.catchUp().catch(reportError), FIX_EVERY_MS);

  const Panel = observer(function GpsPanel(): ReactNode {
    return (
      <BenchSection title="GPS">
        <p>{gps.tracking.get() ? 'GPS is on, going round a park.' : 'GPS is off.'}</p>
        <BenchToggle label="Location allowed" state={gps.allowed} />
        <BenchToggle label="Precise location" state={gps.precise} />
        <BenchToggle label="Satellites in view" state={gps.hasSignal} />
        <BenchNumber label="Speed (km/h)" value={USUAL_KM_PER_HOUR} onChange={gps.setSpeed} />
        <BenchButton label="Send a fix 2 km away" disabled={!gps.tracking.get()} onClick={gps.strayOnce} />
      </BenchSection>
    );
  });
  return { ports: { location: gps }, Panel };
}
