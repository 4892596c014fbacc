import {HOST, portsFrom, type Ports} from '../addresses';

/** Points this process, and those it starts, at the emulators and nowhere else. */
export function pointAtEmulators(defaultPort: number): Ports {
  const ports = portsFrom(Number(process.env.AMAINA_PORT || defaultPort));
  Object.assign(process.env, {
    AMAINA_PORT: String(ports.preview),
    METADATA_SERVER_DETECTION: 'none',
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
  });
  return ports;
}
