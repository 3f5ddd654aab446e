import type { ReactNode } from 'react';

export function LiveHeartRateScreen(): ReactNode {
  return null;
}
