import type { Mail } from '@health/server/accounts/mailer';
import { type ReactNode, useEffect, useState } from 'react';
import { BenchSection } from '../root/controls';

const CHECK_MS = 1000;

export function MailboxPanel({
  address,
  read,
}: {
  address: string;
  read: (address: string) => Promise<Mail[]>;
}): ReactNode {
  const [text, setText] = useState('Checking for mail');

  useEffect(() => {
    const timer = setInterval(() => {
      read(address).then(
        ([latest]) => setText(latest?.text ?? 'No mail.'),
        () => setText('The mailbox cannot be reached.'),
      );
    }, CHECK_MS);
    return () => clearInterval(timer);
  }, [address, read]);

  return (
    <BenchSection title="Mailbox">
      <p>{address}</p>
      <p style={{ whiteSpace: 'pre-line' }}>{text}</p>
    </BenchSection>
  );
}
