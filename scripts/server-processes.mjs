// The server's development processes, shared by `npm run dev` and the end-to-end tests.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import concurrently from 'concurrently';

const PYTHON = '.venv/bin/python';

export const SERVER_PROCESSES = ['api', 'worker', 'beat', 'smtp'].map(name => ({
  name,
  command: `${PYTHON} -m dev ${name}`,
  cwd: 'server',
}));

function runPythonModule(...args) {
  const { status } = spawnSync(PYTHON, ['-m', ...args], {
    cwd: 'server',
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
}

/** Checks the prerequisites, then runs `python -m dev prepare` with `options`. */
export function prepareServer(options) {
  if (!existsSync(`server/${PYTHON}`)) {
    console.error('server/.venv is missing. Run `poetry -C server install`.');
    process.exit(1);
  }
  runPythonModule('dev.prerequisites');
  runPythonModule('dev', 'prepare', ...options);
}

/** Runs `processes` until one of them exits or the user presses Ctrl-C. */
export function runProcesses(processes) {
  const { result } = concurrently(processes, {
    killOthersOn: ['success', 'failure'],
    killTimeout: 5000,
    prefixColors: 'auto',
    padPrefix: true,
  });
  result.catch(() => process.exit(1));
}
