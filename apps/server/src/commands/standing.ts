import { dateSchema, emailSchema } from '@bookbox/schemas';
import type { Command } from 'commander';
import { findUserByEmail, readAccount, setStanding } from '../account/users';
import { OperatorError } from '../operatorError';
import { withServices } from './withServices';

function change(address: string, standing: Parameters<typeof setStanding>[2]): Promise<void> {
  return withServices((services) => {
    const user = findUserByEmail(services, emailSchema.safeParse(address).data ?? address);
    if (!user) {
      throw new OperatorError(`${address} has not signed in to ${services.settings.dataDir} yet.`);
    }
    setStanding(services, user.id, standing);
    const { email, role, isMember, memberUntil } = readAccount(services, user.id);
    console.log(`${email}: ${role}, ${isMember ? `member until ${memberUntil}` : 'not a member'}`);
  });
}

function parseLastDay(text: string): string {
  if (dateSchema.safeParse(text).success && text >= new Date().toISOString().slice(0, 10)) {
    return text;
  }
  throw new OperatorError('Give the last day of membership as YYYY-MM-DD, from today to 2099.');
}

export function addStandingCommands(program: Command): void {
  program
    .command('grant-maintainer <email>')
    .description('let a user edit the catalog and moderate')
    .action((email: string) => change(email, { role: 'maintainer' }));
  program
    .command('revoke-maintainer <email>')
    .description('make a maintainer a collector again')
    .action((email: string) => change(email, { role: 'collector' }));
  program
    .command('grant-membership <email> <until>')
    .description('make a user a member through the day YYYY-MM-DD')
    .action((email: string, until: string) => change(email, { memberUntil: parseLastDay(until) }));
  program
    .command('revoke-membership <email>')
    .description('end a membership now')
    .action((email: string) => change(email, { memberUntil: null }));
}
