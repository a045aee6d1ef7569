// Starts the server's processes on an empty database. Playwright sets its name and the ports.
import {
  prepareServer,
  runProcesses,
  SERVER_PROCESSES,
} from '../../scripts/server-processes.mjs';

prepareServer(['--reset', '--no-seed']);
runProcesses(SERVER_PROCESSES);
