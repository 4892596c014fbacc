/** A `demo-` project makes the Firebase tools refuse to reach any real service. */
export const PROJECT_ID = 'demo-amaina';
export const HOST = '127.0.0.1';
export const DEV_PORT = 4700;

/** Every port follows from the preview's, so one setting moves them all. */
export const portsFrom = (preview: number) => ({
  preview,
  auth: preview + 1,
  firestore: preview + 2,
  functions: preview + 3,
  standIns: preview + 4,
  smtp: preview + 5,
  hub: preview + 6,
  logging: preview + 7,
  firestoreSocket: preview + 8,
  eventarc: preview + 9,
  tasks: preview + 10,
});

export type Ports = ReturnType<typeof portsFrom>;
