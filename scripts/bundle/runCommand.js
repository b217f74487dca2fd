import { spawnSync } from 'node:child_process';

/** Returns the command's stdout. Its output is shown only if it fails. */
export const runCommand = (command, args, { cwd, env } = {}) => {
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    cwd,
    env: { ...process.env, ...env },
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    throw new Error(
      `${[command, ...args].join(' ')} failed:\n${
        error?.message ?? stdout + stderr
      }`,
    );
  }
  return stdout;
};
