import { whyDietActivityIsOff } from '@health/domain/profile/eligibility';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/Notice';
import { useUser } from './contexts';

/** Says why something is hidden, and shows nothing to users for whom it is not. */
export function DietActivityNotice(): ReactNode {
  const reason = whyDietActivityIsOff(useUser().person);
  return reason ? <Notice message={reason} /> : null;
}
