import type { Command } from 'commander';
import { backUp, restore } from '../backup/backup';
import { parseSettings } from '../settings';

export function addBackupCommands(program: Command): void {
  program
    .command('backup <folder>')
    .description('copy the database, photos and secret to a new folder; the server may be running')
    .action(async (folder: string) => {
      const settings = parseSettings(process.env);
      await backUp(settings, folder);
      console.log(`Backed up ${settings.dataDir} to ${folder}`);
    });
  program
    .command('restore <folder>')
    .description('fill an empty DATA_DIR from a backup')
    .action(async (folder: string) => {
      const settings = parseSettings(process.env);
      await restore(folder, settings);
      console.log(`Restored ${folder} to ${settings.dataDir}`);
    });
}
