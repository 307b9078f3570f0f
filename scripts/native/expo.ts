import { spawnSync } from 'node:child_process';

/** Runs Expo's command line with no network, and shows what it printed only if it fails. */
export const expo = (args: string[], cwd: string, settings: Record<string, string> = {}): void => {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...args],
    { cwd, env, encoding: 'utf8' },
  );
  if (status !== 0) throw new Error(`expo ${args.join(' ')} failed:\n${stdout}${stderr}`);
};
