import { Command } from 'commander';
import { addBackupCommands } from './commands/backup';
import { addLoadEditionsCommand } from './commands/loadEditions';
import { addServeCommand } from './commands/serve';
import { addStandingCommands } from './commands/standing';
import { isSystemError, OperatorError } from './operatorError';

const program = new Command('bookbox').description('The Book Box server and its operator commands');

addServeCommand(program);
addStandingCommands(program);
addLoadEditionsCommand(program);
addBackupCommands(program);

try {
  // The SQLite driver crashes without a word on older versions.
  if (parseInt(process.versions.node) < 22)
    throw new OperatorError('Book Box needs Node 22 or newer.');
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError || isSystemError(error) ? error.message : error);
  process.exitCode = 1;
}
