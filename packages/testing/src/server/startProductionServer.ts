import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const SERVER_ENTRY_PATH = fileURLToPath(import.meta.resolve('@airfield/server/main'));

export interface ProductionServer {
  url: string;
  process: ChildProcess;
  stop: () => Promise<void>;
}

/** Runs the entry of `npm start` in a child process, by default on a free loopback port. */
export async function startProductionServer(
  environment: Record<'DATABASE_URL' | 'JWT_SECRET' | 'MEDIA_DIRECTORY' | 'SMTP_URL', string> &
    Record<string, string>,
): Promise<ProductionServer> {
  const serverProcess = spawn(process.execPath, [SERVER_ENTRY_PATH], {
    env: {
      PORT: '0',

      MAIL_FROM: 'airfield@example.com',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(serverProcess, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    void exit.then(([exitCode]) => reject(new Error(`the server exited with code ${exitCode}`)));
    createInterface(serverProcess.stdout).on('line', (line) => {
      const [, address] = /Server listening at (http:[^"]+)/.exec(line) ?? [];
      if (address) resolve(address);
    });
  });

  async function stop(): Promise<void> {
    serverProcess.kill();
    await exit;
  }
  return { url, process: serverProcess, stop };
}
