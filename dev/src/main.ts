import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { exitWithError } from '@airfield/server/exitWithError';
import type { Mail } from '@airfield/server/features/mail/mailer';
import { startJobRunner } from '@airfield/server/jobs/startJobRunner';
import concurrently from 'concurrently';
import { copyPreviewFiles } from './copyPreviewFiles.ts';
import { DEMO_PASSWORD, DEMO_USERS, getDemoEmail } from './demo/accounts.ts';
import { METRO_PORT, PREVIEW_PORT, SERVER_PORT } from './ports.ts';
import { getSpeciesDataDirectory, startDevelopmentServer } from './startDevelopmentServer.ts';

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new Error('--lan needs a network interface with an IPv4 address');
  return lanInterface.address;
}

function printAddresses(hostName: string): void {
  const accountLines = Object.entries(DEMO_USERS).map(
    ([userKey, { name, role, scopes }]) =>
      `  ${getDemoEmail(userKey).padEnd(26)}${name}, ${role} (${scopes.join(', ')})`,
  );
  console.log(`
Preview  http://localhost:${PREVIEW_PORT}
Server   http://${hostName}:${SERVER_PORT}
Metro    http://${hostName}:${METRO_PORT}

Demo accounts, all with the password ${DEMO_PASSWORD}
${accountLines.join('\n')}
`);
}

function printModelInstructions(): void {
  console.log(`The species models are absent, so the preview gives fixed demo suggestions. To get them, run
  npm run admin -- download-species-data --directory "${getSpeciesDataDirectory()}"
`);
}

function printMail({ to, subject, text }: Mail): void {
  console.log(`\nMail to ${to}: ${subject}\n${text.trimEnd().replace(/^/gm, '  ')}\n`);
}

async function runDevelopmentEnvironment(): Promise<void> {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const hostName = isLan ? getLanAddress() : 'localhost';
  const server = await startDevelopmentServer(isLan ? '0.0.0.0' : 'localhost');
  const hasSpeciesModels = server.services.speciesClassifier !== null;
  server.mailbox.events.on('mail', printMail);
  const jobRunner = await startJobRunner(server.services, server.fastify.log);
  await copyPreviewFiles();
  printAddresses(hostName);
  if (!hasSpeciesModels) printModelInstructions();

  const env = {
    EXPO_PUBLIC_SERVER_URL: `http://${hostName}:${SERVER_PORT}`,
    EXPO_PUBLIC_HAS_SPECIES_MODELS: String(hasSpeciesModels),
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
  };
  const bundlers = concurrently(
    [
      {
        name: 'phone',
        cwd: 'apps/mobile',
        env,
        command: `expo start --port ${METRO_PORT} ${isLan ? '--lan' : '--localhost'}`,
      },
      { name: 'preview', cwd: 'dev/preview', env, command: `expo start --port ${PREVIEW_PORT} --localhost` },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  await bundlers.result.catch(() => (process.exitCode = 1));
  await jobRunner.stop();
  await server.stop();
}

await runDevelopmentEnvironment().catch(exitWithError);
