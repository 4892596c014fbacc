import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {
  createWriteStream,
  existsSync,
  mkdirSync,
  mkdtempSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join, resolve} from 'node:path';
import {createInterface} from 'node:readline';
import {FUNCTIONS_REGION} from '../../domain/core/serverCall';
import {HOST, PROJECT_ID, type Ports} from '../addresses';
import {fail, onExit} from './lifetime';
import {SetupProblem, findFirebase} from './prerequisites';

export const emulatorLog = (ports: Ports): string =>
  `.cache/stack-${ports.preview}/emulators.log`;

export const functionUrl = (ports: Ports, name: string): string =>
  `http://${HOST}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`;

/** At the root, since a Firebase config cannot refer to files above its folder. */
function writeConfig(ports: Ports, rules: string): string {
  const path = resolve(`.firebase.dev.${ports.preview}.json`);
  const listeners = (
    ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'] as const
  ).map(name => [name, {host: HOST, port: ports[name]}]);
  const config = {
    firestore: {rules},
    functions: {source: 'dev/functions', runtime: 'nodejs24'},
    emulators: {
      ...Object.fromEntries(listeners),
      firestore: {
        host: HOST,
        port: ports.firestore,
        websocketPort: ports.firestoreSocket,
      },
      ui: {enabled: false},
      singleProjectMode: false,
    },
  };
  writeFileSync(path, JSON.stringify(config));
  onExit(() => rmSync(path, {force: true}));
  return path;
}

/** Keeps the CLI off the network, and apart from the person's own Firebase login and other emulators. */
function isolatedEnvironment(): NodeJS.ProcessEnv {
  const home = mkdtempSync(join(tmpdir(), 'amaina-'));
  onExit(() => rmSync(home, {recursive: true, force: true}));
  mkdirSync(join(home, 'configstore'));
  writeFileSync(
    join(home, 'configstore/firebase-tools.json'),
    JSON.stringify({motd: {fetched: Date.now()}}),
  );
  return {
    ...process.env,
    TMPDIR: home,
    XDG_CONFIG_HOME: home,
    NO_UPDATE_NOTIFIER: '1',
    // The CLI asks npm for the newest firebase-functions at every load.
    npm_config_offline: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    // The emulator starts a process for each concurrent request.
    FUNCTIONS_EMULATOR_PARALLEL: '4',
  };
}

export interface EmulatorOptions {
  /** Where data is kept between runs. Without it, none is. */
  dataFolder?: string;
  /** The rules that every project starts with. */
  rules?: string;
}

export async function startEmulators(
  ports: Ports,
  {dataFolder, rules = 'firestore.rules'}: EmulatorOptions,
): Promise<void> {
  const env = isolatedEnvironment();
  const log = emulatorLog(ports);
  mkdirSync(dirname(log), {recursive: true});

  const args = [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${PROJECT_ID}`,
    `--config=${writeConfig(ports, rules)}`,
  ];
  if (dataFolder) {
    const saved = resolve(dataFolder, 'emulators');
    args.push(
      `--export-on-exit=${saved}`,
      ...(existsSync(saved) ? [`--import=${saved}`] : []),
    );
  }

  // In a group of its own it gets one signal, ours. A second would skip saving the data.
  const cli = spawn(findFirebase(env), args, {
    cwd: dirname(log),
    env,
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const ended = once(cli, 'exit');
  ended.then(() =>
    fail(new SetupProblem(`The Firebase emulators stopped: see ${log}`)),
  );
  onExit(() => {
    cli.kill('SIGINT');
    return ended;
  });

  const file = createWriteStream(log);
  cli.stderr.pipe(file, {end: false});
  await new Promise<void>(ready =>
    createInterface(cli.stdout).on('line', line => {
      file.write(`${line}\n`);
      if (line.includes('All emulators ready')) {
        ready();
      } else if (dataFolder && line.includes('"severity":"ERROR"')) {
        console.error(line);
      }
    }),
  );

  // The emulators report ready even when the functions failed to load.
  const {status} = await fetch(functionUrl(ports, 'api/listSlots'), {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: '{"data":{}}',
  });
  if (status !== 401) {
    throw new SetupProblem(`The functions did not load: see ${log}`);
  }
}
