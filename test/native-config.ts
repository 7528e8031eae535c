import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

function runJsonCommand(scriptPath, ...commandArguments) {
  const output = execFileSync(process.execPath, [require.resolve(scriptPath), ...commandArguments, '--json'], {
    cwd: join(__dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(output);
}

/** Returns the manifest, Info.plist and entitlements that the config plugins generate, by platform. */
export function generateNativeConfig() {
  return runJsonCommand('expo/bin/cli', 'config', '--type', 'introspect')._internal.modResults;
}

/** `platform` is `android` or `apple`. */
export function listExpoModules(platform) {
  return runJsonCommand('expo/bin/autolinking', 'resolve', '--platform', platform).modules;
}

/** Returns the Gradle project directory of each linked Expo module and React Native library. */
export function listAndroidLibraryDirectories() {
  const { dependencies } = runJsonCommand('expo/bin/autolinking', 'react-native-config', '--platform', 'android');
  return [
    ...listExpoModules('android').flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}
