import type { MeasuringHost } from '@health/bluetooth/measuring/host';
import { getDeviceUser } from '../../../data/devices/deviceQueries';
import { deviceClocks } from '../../../data/devices/tables';
import { getProfile } from '../../../data/profile/profileQueries';
import type { AccountContext } from '../../account/context';
import { updateDeviceUser } from './deviceUserWrites';
import { startPacketStorage } from './packetStorage';

export function startMeasuringHost(context: AccountContext): MeasuringHost {
  const { store, ports } = context;
  return {
    ...startPacketStorage(context),
    clock: ports.clock,
    randomId: ports.randomId,
    getClockChecks: async (id) => (await store.get(deviceClocks, id))?.checks ?? [],
    saveClockChecks: (id, checks) =>
      store.write((transaction) => transaction.put(deviceClocks, [{ id, checks }])),
    getUser: (id) => getDeviceUser(store, id),
    updateUser: (id, changes) => store.write((transaction) => updateDeviceUser(transaction, id, changes)),
    getProfile: () => getProfile(store),
  };
}
