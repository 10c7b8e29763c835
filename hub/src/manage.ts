import { Command } from 'commander';
import { openIdentityFile } from './pairing/hubIdentity';
import { resetHub } from './pairing/resetHub';
import { renderPairingCode } from './pairing/systemEnvironment';
import { parseDataDirectory } from './settings';

const program: Command = new Command('npm run hub --');

program
  .command('code')
  .description('Show the pairing code.')
  .action(async () => {
    const dataDirectory = parseDataDirectory(process.env);
    const identity = await openIdentityFile(dataDirectory).read();
    if (!identity) {
      program.error(`${dataDirectory} holds no code. Start the hub first.`);
    }
    console.log(await renderPairingCode(identity.pairingCode));
  });

program
  .command('reset')
  .description(
    'Erase the pairing, the camera passwords and unsent clips. Stop the hub first.',
  )
  .requiredOption('--yes', 'confirm the reset')
  .action(async () => {
    await resetHub(parseDataDirectory(process.env));
    console.log('The hub was reset. Start it to get a new pairing code.');
  });

await program
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
