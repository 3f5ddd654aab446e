import type { ReactNode } from 'react';

export function NotificationTaps(): ReactNode {
  return null;
}
