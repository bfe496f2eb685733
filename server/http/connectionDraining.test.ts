import { createInMemoryRepository } from '../../dev/server/inMemoryRepository';
import { setUpServers } from '../../dev/server/serverTestContext';

const createTestServer = setUpServers(createInMemoryRepository);

test('finishes a request in progress at shutdown and closes its connection', async () => {
  const { server, repository } = createTestServer();
  const shutdownStarted = new Promise((resolve) =>
    server.addHook('preClose', async () => resolve()),
  );
  jest.spyOn(repository, 'checkConnection').mockImplementation(async () => {
    void server.close();
    await shutdownStarted;
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  const { status, headers } = await fetch(`${url}/health`);

  expect([status, headers.get('connection')]).toEqual([200, 'close']);
});
