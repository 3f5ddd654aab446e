import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useAppNavigation } from '../shell/navigation';

export function EmptyDashboard(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="bluetooth-connect"
      title="Pair a device to start"
      message="Readings from your cuff, scale, thermometer or watch will appear here. You can also add them by hand."
    >
      <Button label="Pair a device" onPress={() => navigation.navigate('AddDevice')} />
      <Button label="Import from another app" variant="quiet" onPress={() => navigation.navigate('Import')} />
    </EmptyState>
  );
}
