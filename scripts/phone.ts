// Starts Expo's dev server for a development build, pointed at the API on this computer.
import { networkInterfaces } from 'node:os';
import { runExpo } from './expo';

const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
const apiUrl =
  process.env.EXPO_PUBLIC_API_URL ??
  `http://${lanAddress ?? 'localhost'}:${process.env.PORT ?? 4280}`;

console.log(
  `The app will look for its API at ${apiUrl}. Start that with: HOST=0.0.0.0 npm run server`,
);
runExpo(['start', '--dev-client', ...process.argv.slice(2)], { EXPO_PUBLIC_API_URL: apiUrl });
