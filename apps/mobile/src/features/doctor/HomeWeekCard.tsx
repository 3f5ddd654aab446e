import type { ReactNode } from 'react';

export function HomeWeekCard(): ReactNode {
  return null;
}
