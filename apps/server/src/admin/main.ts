import { Command } from 'commander';
import { exitWithError } from '../exitWithError.ts';
import { registerAirportCommands } from './airportCommands.ts';
import { registerImportCommands } from './importCommands.ts';
import { registerSpeciesCommands } from './speciesCommands.ts';
import { registerTileCommands } from './tileCommands.ts';
import { withDatabase } from './withDatabase.ts';

// npm runs scripts in the package's directory; relative paths are meant from where the operator typed them.
process.chdir(process.env.INIT_CWD ?? '.');

const program = new Command('npm run admin --').description(
  'Operator commands. Those that use the database read DATABASE_URL and apply pending migrations first.',
);

program
  .command('migrate')
  .description('apply pending database migrations')
  .action(async () => {
    await withDatabase(() => Promise.resolve());
    console.log('The database is up to date.');
  });
registerAirportCommands(program);
registerImportCommands(program);
registerSpeciesCommands(program);
registerTileCommands(program);

await program.parseAsync().catch(exitWithError);
