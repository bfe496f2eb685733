import { startDevBackend } from './startDevBackend';

const DEFAULT_PORT = 8083;

async function runDevBackend(): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL;
  const port = Number(process.env.BACKEND_PORT ?? DEFAULT_PORT);
  const { url } = await startDevBackend({ port, databaseUrl });
  const storage = databaseUrl
    ? 'PostgreSQL at DATABASE_URL'
    : 'in-memory stand-in; set DATABASE_URL to use PostgreSQL';
  console.log(`Household backend: ${url} (${storage})`);
}

runDevBackend().catch((error: unknown) => {
  console.error('The household backend did not start.', error);
  process.exit(1);
});
