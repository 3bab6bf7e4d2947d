import { exitWithError, getErrorMessage } from '@airfield/server/exitWithError';
import { signInToDemo } from '../demo/signInToDemo.ts';
import { SERVER_PORT } from '../ports.ts';
import { simulateInspection } from './simulateInspection.ts';
import { simulateTechnician } from './simulateTechnician.ts';

const serverUrl = `http://127.0.0.1:${SERVER_PORT}`;

const [inspector, technician] = await Promise.all([
  signInToDemo(serverUrl, 'inspector'),
  signInToDemo(serverUrl, 'technician'),
]).catch((error: unknown) =>
  exitWithError(`Cannot sign in at ${serverUrl} (${getErrorMessage(error)}). Start it with: npm run dev`),
);

await Promise.all([simulateInspection(inspector), simulateTechnician(technician)]).catch(exitWithError);
console.log('The shift is over. Run the command again for another.');
