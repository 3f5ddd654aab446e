import type { ReactNode } from 'react';
import { ListRow } from '../../ui/ListRow';
import { useAppNavigation } from '../shell/navigation';

export function NotificationsSetting(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="bell-outline"
      title="Notifications"
      subtitle="Choose which ones you get"
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
