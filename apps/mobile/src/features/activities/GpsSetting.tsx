import type { ReactNode } from 'react';

export function GpsSetting(): ReactNode {
  return null;
}
