import path from 'node:path';

/** Starts the same server as `npm run dev`, on a free port. */
export default async function startServer() {
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: path.resolve(__dirname, '../../dev/vite.config.mts'),
    server: { port: 0, watch: null, forwardConsole: false },
  });
  await server.listen();
  process.env.JOTBACK_URL = server.resolvedUrls.local[0];
  return () => server.close();
}
