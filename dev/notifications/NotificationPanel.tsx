import { observable } from 'mobx';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { BenchButton, BenchSection, BenchToggle } from '../root/controls';
import type { BenchNotifier } from './benchNotifier';

const permissionWords = { undetermined: 'not asked yet', granted: 'allowed', denied: 'refused' };

const timeFormat = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'short',
  hour: '2-digit',
  minute: '2-digit',
});

const tapLaunchesApp = observable.box(false);

function tapNotification(notifier: BenchNotifier, id: string): void {
  if (tapLaunchesApp.get()) {
    notifier.tapWhileClosed(id);
    location.reload();
  } else {
    notifier.tap(id);
  }
}

export const NotificationPanel = observer(function NotificationPanel({
  notifier,
}: {
  notifier: BenchNotifier;
}): ReactNode {
  const { permission, scheduled, shown } = notifier.centre;
  const [next] = scheduled;
  return (
    <BenchSection title="Notifications">
      <p>
        Permission: {permissionWords[permission]}. {scheduled.length} scheduled.
      </p>
      {shown.map(({ id, title, body }) => (
        <BenchButton key={id} label={`${title}: ${body}`} onClick={() => tapNotification(notifier, id)} />
      ))}
      {next && (
        <>
          <ul aria-label="Scheduled" tabIndex={0} style={{ maxHeight: 160, overflowY: 'auto' }}>
            {scheduled.map(({ id, at, title, body }) => (
              <li key={id}>
                {timeFormat.format(at)} {title}: {body}
              </li>
            ))}
          </ul>
          <BenchButton
            label="Preview the next one"
            onClick={() => notifier.show({ ...next, id: crypto.randomUUID() })}
          />
        </>
      )}
      <BenchToggle label="Allow notifications when asked" state={notifier.allows} />
      <BenchToggle label="A tap launches the app from closed" state={tapLaunchesApp} />
      <BenchToggle label="Notifications fail" state={notifier.failing} />
    </BenchSection>
  );
});
