import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { mutedKinds } from '../../data/notifications/notificationValues';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useAccount } from '../shell/contexts';
import { useLive } from '../shell/useLive';

/** Shows nothing while the phone allows notifications. */
export const PermissionNotice = observer(function PermissionNotice(): ReactNode {
  const { notifications } = useAccount();
  const permission = notifications.permission.get() ?? 'granted';
  if (permission === 'granted') return null;
  return (
    <Notice
      icon="bell-off-outline"
      title="Notifications are off on this phone"
      message="Reminders cannot reach you until you allow them. Everything still shows in the app."
    >
      <Button
        label={permission === 'denied' ? 'Open phone settings' : 'Allow notifications'}
        onPress={notifications.allow}
      />
    </Notice>
  );
});

/** Renders when reminders of this `kind` are muted or lack permission. */
export function ReminderBlockedNotice({ kind }: { kind: 'goal_reminder' | 'home_week' }): ReactNode {
  const { notifications } = useAccount();
  if (!useLive(mutedKinds.get).value?.includes(kind)) return <PermissionNotice />;
  return (
    <Notice icon="bell-off-outline" message="These reminders are switched off in Settings.">
      <Button label="Switch them on" onPress={() => notifications.setEnabled(kind, true)} />
    </Notice>
  );
}
