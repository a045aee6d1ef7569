// Prepares the database and starts the server's processes, for `npm run dev` and the
// end-to-end tests. Its options go to `python -m dev prepare`.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { runProcesses } from './run-processes.mjs';

const PYTHON = '.venv/bin/python';

const {
  API_PORT = '8000',
  SMTP_PORT = '2525',
  PREVIEW_PORT = '5173',
  RCT_METRO_PORT = '8081',
} = process.env;

function runPythonModule(...args) {
  const { status } = spawnSync(PYTHON, ['-m', ...args], {
    cwd: 'server',
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
}

if (!existsSync(`server/${PYTHON}`)) {
  console.error('server/.venv is missing. Run `poetry -C server install`.');
  process.exit(1);
}
runPythonModule('dev.prerequisites');
runPythonModule('dev', 'prepare', ...process.argv.slice(2));

console.log(`
  Preview      http://localhost:${PREVIEW_PORT}   (test logins: dev/README.md)
  Dev console  http://localhost:${API_PORT}/dev
  Web app      http://localhost:${API_PORT}/web
  API          http://localhost:${API_PORT}
  SMTP         localhost:${SMTP_PORT}
  Metro        http://localhost:${RCT_METRO_PORT}
`);

runProcesses(
  ['api', 'worker', 'beat', 'smtp'].map(name => ({
    name,
    command: `${PYTHON} -m dev ${name}`,
    cwd: 'server',
  })),
);
