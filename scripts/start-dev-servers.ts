import type { ChildProcess } from 'node:child_process';
import { parseArgs } from 'node:util';

import getPort, { portNumbers } from 'get-port';

import { parseLaunchOptions } from '../dev/launch-options';
import { spawnExpo } from './expo-cli';

const FIRST_PREVIEW_PORT = 8090;

/** Converts the command-line options to a query string, and throws if one is invalid. */
function readLaunchQuery(): string {
  const { values } = parseArgs({
    options: { sample: { type: 'boolean' }, premium: { type: 'boolean' }, purchase: { type: 'string' } },
  });
  const launchQuery = Object.entries(values)
    .map(([name, value]) => (typeof value === 'string' ? `${name}=${value}` : name))
    .join('&');
  parseLaunchOptions(launchQuery);
  return launchQuery;
}

async function startPreviewServer(launchQuery: string): Promise<ChildProcess> {
  const port = await getPort({ port: portNumbers(FIRST_PREVIEW_PORT, FIRST_PREVIEW_PORT + 100) });
  const previewUrl = new URL(`http://localhost:${port}`);
  previewUrl.search = launchQuery;
  const commandArguments = ['start', '--port', String(port)];
  const server = spawnExpo({ projectRoot: 'dev/preview', commandArguments }, ['ignore', 'pipe', 'inherit']);
  server.stdout?.on('data', (output: Buffer) => {
    if (output.includes('Waiting on')) console.log(`\n› Browser preview: ${previewUrl.href}\n`);
  });
  return server;
}

/** The phone server inherits the terminal, because Expo prints the QR code only to a TTY. */
function startPhoneServer(launchQuery: string): ChildProcess {
  const environment = { EXPO_PUBLIC_LAUNCH_OPTIONS: launchQuery };
  return spawnExpo({ projectRoot: 'dev', commandArguments: ['start', '--go'], environment }, 'inherit');
}

async function startDevServers(): Promise<void> {
  const launchQuery = readLaunchQuery();
  const servers = [startPhoneServer(launchQuery), await startPreviewServer(launchQuery)];

  function stopServers(): void {
    for (const server of servers) server.kill();
  }

  process.on('SIGINT', stopServers).on('SIGTERM', stopServers);
  for (const server of servers) {
    server.on('exit', (exitCode) => {
      if (exitCode) process.exitCode = exitCode;
      stopServers();
    });
  }
}

void startDevServers();
