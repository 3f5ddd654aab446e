import type { AccountContext } from '@health/mobile/src/services/account/context';
import type { ComponentType } from 'react';

/** One subject's part of the dev root: the stand-ins that it hands to the app, and their controls. */
export interface Kit<Ports = object> {
  ports: Ports;
  Panel: ComponentType<{ account: AccountContext | undefined }>;
}
