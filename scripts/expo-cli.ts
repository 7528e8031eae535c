import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

export const REPOSITORY_ROOT = resolve(__dirname, '..');

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Skips the download of the debugger's desktop shell. It also disables Expo's own QR code and key commands.
  EXPO_UNSTABLE_HEADLESS: '1',
  // Headless mode would otherwise skip the check of the web packages with a warning.
  EXPO_NO_WEB_SETUP: '0',
  // Lazy chunks outside the project root return 404.
  EXPO_NO_METRO_LAZY: '1',
  // The repository's tsconfig.json also covers the project roots under dev/.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // Renders form sheets as sheets in the preview.
  EXPO_UNSTABLE_WEB_MODAL: '1',
};

export interface ExpoCommand {
  /** The Expo project root, relative to the repository root. */
  readonly projectRoot: '.' | 'dev' | 'dev/preview';
  readonly commandArguments: readonly string[];
  readonly environment?: Readonly<Record<string, string>>;
}

export function spawnExpo(
  { projectRoot, commandArguments, environment }: ExpoCommand,
  standardOutput: 'pipe' | 'ignore',
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: resolve(REPOSITORY_ROOT, projectRoot),
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
    stdio: ['ignore', standardOutput, 'inherit'],
  });
}

/** Runs `command` to completion and prints only its errors. */
export async function runExpo(command: ExpoCommand): Promise<void> {
  const expoProcess = spawnExpo(command, 'ignore');
  await once(expoProcess, 'exit');
  if (expoProcess.exitCode !== 0) {
    throw new Error(`"expo ${command.commandArguments.join(' ')}" exited with code ${String(expoProcess.exitCode)}.`);
  }
}
