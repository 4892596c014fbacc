import {buildBundle} from './buildBundle';
import {bundleFaults} from './bundleFaults';

for (const platform of ['android', 'ios']) {
  const {sources, size} = buildBundle(platform, process.argv.slice(2));
  console.log(
    `${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );
  const faults = bundleFaults(sources, size);
  if (faults.length > 0) {
    console.error(`The ${platform} bundle must not ship: ${faults.join('; ')}`);
    process.exit(1);
  }
}
