import {setTimeout as sleep} from 'node:timers/promises';
import {MINUTE} from '../domain/time';
import {DEV_PORT, HOST} from './addresses';
import {startStack} from './stack';
import {pointAtEmulators} from './stack/pointAtEmulators';
import {jobNames, runJob} from './stack/jobs';
import {runCommand} from './stack/lifetime';

runCommand(async () => {
  const ports = pointAtEmulators(DEV_PORT);
  console.log('Starting the emulators, which takes about half a minute…');
  await startStack(ports, {preview: 'live', dataFolder: '.dev-data'});
  console.log(`Amaina is ready at http://${HOST}:${ports.preview}`);

  for (;;) {
    for (const name of jobNames) {
      await runJob(ports, name).catch(failure =>
        console.error(String(failure)),
      );
    }
    await sleep(MINUTE);
  }
});
