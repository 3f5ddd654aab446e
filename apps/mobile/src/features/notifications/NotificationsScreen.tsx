import { type NotificationKind, notificationKinds } from '@health/domain/notifications/notification';
import type { ReactNode } from 'react';
import { mutedKinds } from '../../data/notifications/notificationValues';
import { ListGroup } from '../../ui/ListGroup';
import { Screen } from '../../ui/screen/Screen';
import { Spinner } from '../../ui/Spinner';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { useAccount } from '../shell/contexts';
import { useLive } from '../shell/useLive';
import { PermissionNotice } from './PermissionNotice';

const kinds = Object.keys(notificationKinds) as NotificationKind[];

export function NotificationsScreen(): ReactNode {
  const { notifications } = useAccount();
  const muted = useLive(mutedKinds.get).value;
  return (
    <Screen>
      <PermissionNotice />
      {muted ? (
        <ListGroup>
          {kinds.map((kind) => (
            <SwitchRow
              key={kind}
              title={notificationKinds[kind].label}
              subtitle={notificationKinds[kind].description}
              value={!muted.includes(kind)}
              onChange={(enabled) => notifications.setEnabled(kind, enabled)}
            />
          ))}
        </ListGroup>
      ) : (
        <Spinner />
      )}
      <Text variant="caption" color="muted" center>
        These switches are for this phone. A notification never shows a reading or a target.
      </Text>
    </Screen>
  );
}
