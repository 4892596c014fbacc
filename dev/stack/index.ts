import {context as createBuild} from 'esbuild';
import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {functionsBuild} from '../../scripts/functionsBuild';
import {HOST, type Ports} from '../addresses';
import {seedSamples} from '../samples';
import {startStandIns} from '../standIns';
import {functionUrl, startEmulators, type EmulatorOptions} from './emulators';
import {devContext} from './devContext';
import {onExit} from './lifetime';
import {panelRoutes} from './panelRoutes';
import {requireFreePorts, requireJava} from './prerequisites';
import {startPreview} from './preview';

interface StackOptions extends EmulatorOptions {
  /** `live` rebuilds the app and the functions on every change. */
  preview: 'live' | 'built' | 'none';
  /** Whether the samples include a practice with months of history. */
  livedIn?: boolean;
  /** The source file that exports the functions to emulate. */
  functionsEntry?: string;
}

async function buildFunctions(entry: string, live: boolean): Promise<void> {
  const build = await createBuild(
    functionsBuild(entry, 'dev/functions/lib/index.js'),
  );
  await build.rebuild();
  await (live ? build.watch() : build.dispose());
}

async function startKeptStandIns(
  ports: Ports,
  dataFolder?: string,
): Promise<void> {
  const standIns = await startStandIns({
    ports,
    functionUrl: name => functionUrl(ports, name),
  });
  standIns.app.use('/panel', panelRoutes(ports, standIns));
  onExit(standIns.close);
  if (dataFolder) {
    const file = join(dataFolder, 'stand-ins.json');
    mkdirSync(dataFolder, {recursive: true});
    if (existsSync(file)) {
      standIns.restore(JSON.parse(readFileSync(file, 'utf8')));
    }
    onExit(() => writeFileSync(file, JSON.stringify(standIns.save())));
  }
}

/** Starts the emulators, the stand-ins and the preview, and resolves when all of them answer. */
export async function startStack(
  ports: Ports,
  {
    preview,
    dataFolder,
    rules,
    livedIn,
    functionsEntry = 'dev/functions/index.ts',
  }: StackOptions,
): Promise<void> {
  requireJava();
  await requireFreePorts(ports);
  await buildFunctions(functionsEntry, preview === 'live');
  await startKeptStandIns(ports, dataFolder);
  await Promise.all([
    startEmulators(ports, {dataFolder, rules}),
    preview !== 'none' && startPreview(ports, preview === 'live'),
  ]);

  if (preview !== 'none') {
    // Samples write all that their triggers would, without a cold start for each.
    const triggers = (turn: string) =>
      fetch(`http://${HOST}:${ports.hub}/functions/${turn}BackgroundTriggers`, {
        method: 'PUT',
      });
    await triggers('disable');
    await seedSamples(devContext(ports), {livedIn});
    await triggers('enable');
  }
}
