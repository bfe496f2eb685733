import { Client } from 'pg';

import { createTestHousehold, formatFailure } from '../../dev/server/apiTestClient';
import { setUpPostgres, setUpServers } from '../../dev/server/serverTestContext';
import { applyMigrations } from './applyMigrations';

const getPostgres = setUpPostgres();
const createTestServer = setUpServers(() => getPostgres().repository);

let database, server, id, first, second;
beforeEach(async () => {
  ({ database } = getPostgres());
  ({ server } = createTestServer());
  ({ id, first, second } = await createTestHousehold(server));
});

test('stores no device id', async () => {
  const storedRows = JSON.stringify(await database.runSql('SELECT * FROM members'));

  expect(storedRows).toContain(id);
  expect(storedRows).not.toContain(first.id);
});

test('keeps the data when migrations run again concurrently', async () => {
  await Promise.all([applyMigrations(database.url), applyMigrations(database.url)]);

  expect(await first.listMembers(id)).toHaveLength(2);
});

describe('when the database drops its connections', () => {
  afterEach(() => database.endOutage());

  test.each([
    ['a health check', () => server.inject('/health')],
    ['a report', () => first.reportState()],
    ['a join', () => first.joinHousehold('K7MQ2X')],
    ['an escalation', () => first.sendEscalation(id)],
  ])('answers %s with 503', async (_case, sendRequest) => {
    await database.startOutage();

    expect(formatFailure(await sendRequest())).toBe('503 unavailable');
  });

  test('recovers with the members and pushes intact', async () => {
    await first.sendEscalation(id);
    await database.startOutage();
    await first.leaveHousehold();

    await database.endOutage();

    expect(await first.listMembers(id)).toHaveLength(2);
    expect(await second.listPushes()).toHaveLength(1);
  });
});

describe('when a transaction blocks after its first write', () => {
  let lockClient, target;
  beforeEach(async () => {
    target = await createTestHousehold(server);
    lockClient = new Client(database.url);
    await lockClient.connect();
    // A move deletes the old membership, then blocks on this lock when it writes to households.
    await lockClient.query('BEGIN; LOCK TABLE households IN SHARE MODE');
  });
  afterEach(() => lockClient.end());

  async function terminateBlockedConnection() {
    let terminatedRows = [];
    while (terminatedRows.length === 0) {
      terminatedRows = await database.runSql(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
    }
  }

  test('answers 503 and rolls back on the statement timeout', async () => {
    expect(formatFailure(await first.joinHousehold(target.code))).toBe('503 unavailable');
    expect(await first.listMembers(id)).toHaveLength(2);
  });

  test('answers 503 and rolls back when the connection is terminated', async () => {
    const [response] = await Promise.all([
      first.joinHousehold(target.code),
      terminateBlockedConnection(),
    ]);

    expect(formatFailure(response)).toBe('503 unavailable');
    expect(await first.listMembers(id)).toHaveLength(2);
  });
});
