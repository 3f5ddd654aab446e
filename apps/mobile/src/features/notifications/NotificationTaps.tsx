import { type ReactNode, useEffect } from 'react';
import { useAccount } from '../shell/contexts';
import { useAppNavigation } from '../shell/navigation';

export function NotificationTaps(): ReactNode {
  const navigation = useAppNavigation();
  const { notifier } = useAccount().ports;
  useEffect(
    () =>
      notifier.onTap((target) => {
        if ('goalId' in target) navigation.navigate(target.screen, { goalId: target.goalId });
        else if (target.screen === 'Devices')
          navigation.navigate('Tabs', { screen: 'Devices' }, { pop: true });
        else navigation.navigate(target.screen);
      }),
    [navigation, notifier],
  );
  return null;
}
