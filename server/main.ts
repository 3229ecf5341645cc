import { describeFailure } from './failures';
import { readSettings } from './settings';
import { startServer } from './start-server';

// Heard from the start, so that a signal never interrupts the making of a new database.
const stopRequested = new Promise((resolve) => {
  process.on('SIGINT', resolve).on('SIGTERM', resolve);
});

try {
  const server = await startServer(readSettings(process.env));
  console.log(`Leeway is running at ${server.url}`);
  await stopRequested;
  await server.close();
  process.exit(0);
} catch (error) {
  console.error(describeFailure(error));
  process.exit(1);
}
