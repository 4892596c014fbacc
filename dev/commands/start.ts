import {DEV_PORT, HOST} from '../addresses';
import {startStack} from '../stack';
import {pointAtEmulators} from '../stack/pointAtEmulators';
import {runJobsEachMinute} from '../stack/jobs';
import {runCommand} from '../stack/lifetime';

runCommand(async () => {
  const ports = pointAtEmulators(DEV_PORT);
  console.log('Starting the emulators, which takes about half a minute…');
  await startStack(ports, {
    preview: 'live',
    dataFolder: '.dev-data',
    livedIn: true,
  });
  console.log(`Amaina is ready at http://${HOST}:${ports.preview}`);
  await runJobsEachMinute(ports);
});
