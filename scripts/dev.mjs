// Starts the server's processes, Metro and the browser preview. `--reset` reseeds the database.
import {
  prepareServer,
  runProcesses,
  SERVER_PROCESSES,
} from './server-processes.mjs';

const {
  API_PORT = '8000',
  SMTP_PORT = '2525',
  PREVIEW_PORT = '5173',
  RCT_METRO_PORT = '8081',
} = process.env;

prepareServer(process.argv.slice(2));

console.log(`
  Preview      http://localhost:${PREVIEW_PORT}   (test logins: dev/README.md)
  Dev console  http://localhost:${API_PORT}/dev
  Web app      http://localhost:${API_PORT}/web
  API          http://localhost:${API_PORT}
  SMTP         localhost:${SMTP_PORT}
  Metro        http://localhost:${RCT_METRO_PORT}
`);

runProcesses([
  ...SERVER_PROCESSES,
  { name: 'metro', command: 'react-native start --no-interactive' },
  {
    name: 'preview',
    command: 'vite --config dev/vite.config.mts --clearScreen false',
    env: { API_URL: `http://localhost:${API_PORT}`, PREVIEW_PORT },
  },
]);
