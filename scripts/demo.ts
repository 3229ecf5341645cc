// Serves the demo build. It has its own port, so its browser storage is apart from the real app's.
import { resolve } from 'node:path';
import serveFiles from '@fastify/static';
import fastify from 'fastify';

const app = fastify().register(serveFiles, { root: resolve('dist/demo'), preCompressed: true });
const url = await app.listen({ host: '127.0.0.1', port: Number(process.env.PORT ?? 4281) });
console.log(`The Leeway demo is running at ${url}. Its sign-in code is 000000.`);
