import type { ReactNode } from 'react';

export function CurrentStepCard(): ReactNode {
  return null;
}
