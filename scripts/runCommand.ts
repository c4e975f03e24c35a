import { spawnSync } from 'node:child_process';

/** Runs an executable on the PATH that `npm run` sets, and returns its standard output. */
export function runCommand(command: string, args: string[], workingDirectory: string): string {
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  if (status !== 0) {
    throw error ?? new Error(`${command} exited with status ${status}.\n${stdout}${stderr}`);
  }
  return stdout;
}
