/** A `demo-` project exists only in the emulators, so nothing can reach a real one by mistake. */
export const PROJECT_ID = 'demo-understudy';
export const LOOPBACK = '127.0.0.1';

/** The only servers that ever leave loopback. */
const FOR_PHONES = ['web', 'auth', 'firestore', 'functions', 'switchboard'];

/** Where everything local listens. The offset lets several backends share a machine. */
export function localAddresses(offset: number, host = LOOPBACK) {
  const ports = {
    web: 8081 + offset,
    auth: 9099 + offset,
    firestore: 8080 + offset,
    functions: 5001 + offset,
    websocket: 9150 + offset,
    inspector: 9229 + offset,
    hub: 4400 + offset,
    switchboard: 4410 + offset,
    logging: 4411 + offset,
    eventarc: 4412 + offset,
    tasks: 4413 + offset,
  };
  const hostOf = (name: keyof typeof ports) => (FOR_PHONES.includes(name) ? host : LOOPBACK);
  const origin = (name: keyof typeof ports) => `http://${hostOf(name)}:${ports[name]}`;
  const functionUrl = (name: string) => `${origin('functions')}/${PROJECT_ID}/us-central1/${name}`;
  return { offset, host, ports, hostOf, origin, functionUrl };
}

export type Addresses = ReturnType<typeof localAddresses>;
export type PortName = keyof Addresses['ports'];

/** An app finds the backend from the address that served it, so one bundle suits every offset. */
export function addressesBeside({ hostname, port }: Pick<URL, 'hostname' | 'port'>): Addresses {
  const offset = Number(port) - localAddresses(0).ports.web;
  return localAddresses(offset, hostname === 'localhost' ? LOOPBACK : hostname);
}
