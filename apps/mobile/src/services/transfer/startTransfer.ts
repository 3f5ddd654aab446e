import type { AccountContext } from '../account/context';
import type { TransferPorts } from './ports';

export type TransferService = object;

export function startTransfer(_context: AccountContext<TransferPorts>): TransferService {
  return {};
}
