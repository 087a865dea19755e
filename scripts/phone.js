// Starts Expo for a phone. The app finds the backend on this computer unless EXPO_PUBLIC_API_URL names one.
import { join } from 'node:path';
import { ROOT, run } from './lib/run.js';

const port = process.env.PORT ?? '3000';
console.log(
  process.env.EXPO_PUBLIC_API_URL
    ? `The app will use the backend at ${process.env.EXPO_PUBLIC_API_URL}.`
    : `The app will use the backend on port ${port} of this computer. Start it with: HOST=0.0.0.0 npm start`,
);
console.log(
  'Use Expo Go for SDK 57. On an iPhone, sign in to one Expo account in Expo Go and with: npx expo login',
);
// EXPO_OFFLINE is left to the caller, because it signs Expo out and an iPhone then refuses the app.
run('npx', ['expo', 'start', ...process.argv.slice(2)], {
  cwd: join(ROOT, 'mobile'),
  env: { EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_DEV_API_PORT: port },
});
