import type { ChildProcess } from 'node:child_process';
import { parseArgs } from 'node:util';

import getPort, { portNumbers } from 'get-port';
import qrCode from 'qrcode';

import { parseLaunchOptions } from '../dev/launch-options';
import { spawnExpo, type ExpoCommand } from './expo-cli';

const PREFERRED_PHONE_PORT = 8081;
const PREFERRED_PREVIEW_PORT = 8090;
const READY_MESSAGE = 'Waiting on';

const servers: ChildProcess[] = [];

function stopServers(): void {
  for (const server of servers) server.kill();
}

/** Resolves with the server's address once it accepts requests. When one server exits, all are stopped. */
async function startServer(command: ExpoCommand, preferredPort: number): Promise<URL> {
  const port = await getPort({ port: portNumbers(preferredPort, preferredPort + 8) });
  const commandArguments = [...command.commandArguments, '--port', String(port)];
  const server = spawnExpo({ ...command, commandArguments }, 'pipe');
  servers.push(server);
  server.on('exit', (exitCode) => {
    if (exitCode) process.exitCode = exitCode;
    stopServers();
  });
  await new Promise<void>((resolve) => {
    server.stdout?.on('data', (output: Buffer) => {
      process.stdout.write(output);
      if (output.includes(READY_MESSAGE)) resolve();
    });
  });
  return new URL(`http://localhost:${port}`);
}

/** Returns the `exp://` address of the server at `serverUrl` on the local network. */
async function fetchExpoGoUrl(serverUrl: URL): Promise<string> {
  const response = await fetch(new URL('/_expo/link?platform=ios', serverUrl), { redirect: 'manual' });
  const expoGoUrl = response.headers.get('location');
  if (!expoGoUrl) throw new Error(`${response.url} returned status ${response.status} without a redirect.`);
  return expoGoUrl;
}

function readCommandLine(): { launchQuery: string; simulatorArguments: string[] } {
  const { ios, android, ...launchOptions } = parseArgs({
    options: {
      sample: { type: 'boolean' },
      premium: { type: 'boolean' },
      purchase: { type: 'string' },
      ios: { type: 'boolean' },
      android: { type: 'boolean' },
    },
  }).values;
  const launchQuery = Object.entries(launchOptions)
    .map(([name, value]) => (typeof value === 'string' ? `${name}=${value}` : name))
    .join('&');
  // Rejects an invalid value in the terminal, before the phone does.
  parseLaunchOptions(launchQuery);
  return { launchQuery, simulatorArguments: [...(ios ? ['--ios'] : []), ...(android ? ['--android'] : [])] };
}

async function startDevServers(): Promise<void> {
  const { launchQuery, simulatorArguments } = readCommandLine();
  const phoneCommand: ExpoCommand = {
    projectRoot: 'dev',
    commandArguments: ['start', '--go', ...simulatorArguments],
    environment: { EXPO_PUBLIC_LAUNCH_OPTIONS: launchQuery },
  };
  process.on('SIGINT', stopServers).on('SIGTERM', stopServers).on('exit', stopServers);
  const [phoneUrl, previewUrl] = await Promise.all([
    startServer(phoneCommand, PREFERRED_PHONE_PORT),
    startServer({ projectRoot: 'dev/preview', commandArguments: ['start'] }, PREFERRED_PREVIEW_PORT),
  ]);
  const expoGoUrl = await fetchExpoGoUrl(phoneUrl);
  previewUrl.search = launchQuery;

  console.log(`\n${await qrCode.toString(expoGoUrl, { type: 'terminal', small: true })}`);
  console.log(`Phone:           scan the QR code to open ${expoGoUrl} in Expo Go`);
  console.log(`Browser preview: ${previewUrl.href}`);
  console.log(`Sample data:     ${previewUrl.origin}/?sample, or "npm run dev -- --sample" for the phone\n`);
}

void startDevServers();
