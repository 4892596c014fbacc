import type {Ports} from '../addresses';
import {onExit} from './lifetime';
import {viteConfig} from './viteConfig';

/** Serves the app's screens to a browser: reloading on change when `live`, otherwise as one build. */
export async function startPreview(ports: Ports, live: boolean): Promise<void> {
  const vite = await import('vite');
  const config = viteConfig(ports, live);
  if (!live) {
    await vite.build(config);
  }
  const ours = process.listeners('SIGTERM');
  const server = live
    ? await (await vite.createServer(config)).listen()
    : await vite.preview(config);
  // Vite's own listener would end the process before the emulators have saved and stopped.
  process
    .listeners('SIGTERM')
    .filter(listener => !ours.includes(listener))
    .forEach(listener => process.off('SIGTERM', listener));
  onExit(() => server.close());
}
