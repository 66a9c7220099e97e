import { Command } from 'commander';
import { grantCurator, revokeCurator } from '../accounts/curators';
import { createPostgresAccountStore } from '../accounts/postgresAccountStore';
import { importCommand } from '../imports/command/importCommand';
import { reportFailure } from '../reportFailure';
import { withDatabase } from './withDatabase';

const program = new Command('npm run admin --').description(
  "The operator's commands. They work on the database at DATABASE_URL.",
);

program
  .command('grant-curator <email>')
  .description('let a verified account edit the Archive')
  .action(async (email: string) => {
    await withDatabase(database => grantCurator(createPostgresAccountStore(database), email));
    console.log(`${email} is now a curator.`);
  });

program
  .command('revoke-curator <email>')
  .description('make a curator an ordinary researcher again')
  .action(async (email: string) => {
    await withDatabase(database => revokeCurator(createPostgresAccountStore(database), email));
    console.log(`${email} is no longer a curator.`);
  });

program.addCommand(importCommand);

program.parseAsync().catch(reportFailure);
