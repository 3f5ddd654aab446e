import type { ReactNode } from 'react';

export function AddDeviceScreen(): ReactNode {
  return null;
}
