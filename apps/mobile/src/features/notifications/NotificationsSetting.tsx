import type { ReactNode } from 'react';

export function NotificationsSetting(): ReactNode {
  return null;
}
