import type { ReactNode } from 'react';
import { listHeartRateDevices } from '../../data/heart/heartQueries';
import { Button } from '../../ui/Button';
import { useAppNavigation } from '../shell/navigation';
import { useLive } from '../shell/useLive';
import { ZonesSection } from './ZonesSection';

export function HeartRateSections(): ReactNode {
  const navigation = useAppNavigation();
  const devices = useLive(listHeartRateDevices).value ?? [];
  return (
    <>
      {devices.length > 0 && (
        <Button
          label="Live heart rate"
          icon="heart-pulse"
          variant="secondary"
          onPress={() => navigation.navigate('LiveHeartRate')}
        />
      )}
      <ZonesSection />
    </>
  );
}
