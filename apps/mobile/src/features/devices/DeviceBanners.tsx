import type { ReactNode } from 'react';

export function DeviceBanners(): ReactNode {
  return null;
}
