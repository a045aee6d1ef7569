// Starts the server, Metro and the browser preview. `--reset` reseeds the database.
import { runProcesses } from './run-processes.mjs';

const { API_PORT = '8000', PREVIEW_PORT = '5173' } = process.env;

// The bundlers start while the database is being seeded.
runProcesses([
  {
    name: 'server',
    command: `node scripts/dev-server.mjs ${process.argv.slice(2).join(' ')}`,
    raw: true,
  },
  { name: 'metro', command: 'react-native start --no-interactive' },
  {
    name: 'preview',
    command: 'vite --config dev/vite.config.mts --clearScreen false',
    env: { API_URL: `http://localhost:${API_PORT}`, PREVIEW_PORT },
  },
]);
