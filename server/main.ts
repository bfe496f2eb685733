import { parseConfig } from './config';
import { createPostgresServer } from './createPostgresServer';

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const server = await createPostgresServer(config.DATABASE_URL, {
    trustedProxies: config.TRUSTED_PROXIES,
  });
  // The process exits by itself once requests in progress have finished and the pool has closed.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void server.close());
  }
  await server.listen({ host: config.HOST, port: config.PORT });
}

startServer().catch((error: unknown) => {
  // An AggregateError, from a host with several addresses, has an empty message.
  const causes: unknown[] = error instanceof AggregateError ? error.errors : [error];
  console.error(`The server did not start. ${causes.map(String).join('; ')}`);
  process.exit(1);
});
