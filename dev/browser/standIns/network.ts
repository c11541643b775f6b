import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import { network } from '../../../src/device/network';
import type { DeviceNetwork } from '../../../src/device/types';
import { phoneState } from '../phoneState';

const { connected } = phoneState;

/** The browser's real connection, behind the panel's airplane switch. */
export function createNetwork(firestore: Firestore): DeviceNetwork {
  const followSwitch = () => void (connected.get() ? enableNetwork : disableNetwork)(firestore);
  if (!connected.get()) followSwitch();
  connected.subscribe(followSwitch);

  return {
    subscribe(listener) {
      let online = true;
      const report = () => listener(online && connected.get());
      const stops = [
        connected.subscribe(report),
        network.subscribe((state) => {
          online = state;
          report();
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
