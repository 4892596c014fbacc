import {withoutInvisibles} from '../domain/core/text';
import {commands as areaCommands} from '../functions/src/areas';
import type {Context} from '../functions/src/core/context';
import {describeProblem} from './describeProblem';
import {doctor} from './doctor';

const commands = [doctor, ...areaCommands];

export async function runOperatorCommand(
  makeContext: () => Context,
): Promise<void> {
  const [asked, ...args] = process.argv.slice(2).map(withoutInvisibles);
  try {
    const command = commands.find(({name}) => name === asked);
    if (!command) {
      throw new Error(
        [
          'Commands:',
          ...commands.map(({name, usage}) => `  ${name} ${usage}`),
        ].join('\n'),
      );
    }
    console.log(await command.run(makeContext(), args));
  } catch (failure) {
    console.error(describeProblem(failure));
    process.exitCode = 1;
  }
}
