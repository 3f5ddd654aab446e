import type { ReactNode } from 'react';

export function BackgroundSyncSetting(): ReactNode {
  return null;
}
