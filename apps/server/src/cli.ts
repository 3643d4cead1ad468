import { Command } from 'commander';
import { addServeCommand } from './commands/serve';
import { OperatorError } from './operatorError';

const program = new Command('bookbox').description('The Book Box server and its operator commands');

addServeCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}
