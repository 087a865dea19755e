// Starts Expo for a phone. The app finds the backend on this computer unless EXPO_PUBLIC_API_URL names one.
import { join } from 'node:path';
import { EXPO_ENV, ROOT, run } from './lib/run.js';

const port = process.env.PORT ?? '3000';
console.log(
  process.env.EXPO_PUBLIC_API_URL
    ? `The app will use the backend at ${process.env.EXPO_PUBLIC_API_URL}.`
    : `The app will use the backend on port ${port} of this computer. Start it with: HOST=0.0.0.0 npm start`,
);
run('npx', ['expo', 'start', ...process.argv.slice(2)], {
  cwd: join(ROOT, 'mobile'),
  env: { ...EXPO_ENV, EXPO_PUBLIC_DEV_API_PORT: port },
});
