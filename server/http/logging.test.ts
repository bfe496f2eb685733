import { createTestHousehold, formatFailure } from '../../dev/server/apiTestClient';
import { describeEachRepository } from '../../dev/server/serverTestContext';

describeEachRepository((createTestServer) => {
  let repository, logLines, id, code, first, second, privateValuePattern;
  beforeEach(async () => {
    let server;
    ({ server, repository, logLines } = createTestServer());
    ({ id, code, first, second } = await createTestHousehold(server));
    privateValuePattern = new RegExp([id, code, first.id, second.id, 'Second'].join('|'));
  });
  afterEach(() => jest.restoreAllMocks());

  test('logs the route pattern of a request', async () => {
    await first.reportState();

    expect(JSON.parse(logLines.at(-1))).toMatchObject({
      method: 'PUT',
      route: '/devices/:deviceId',
      statusCode: 204,
    });
  });

  test('logs no id, code or label on any route', async () => {
    const [{ memberId }] = await first.listMembers(id);
    await first.sendEscalation(id);
    const [push] = await second.listPushes();
    await second.sendRequest('DELETE', `/devices/${second.id}/pushes/${push.id}`);
    await second.reportState({ label: 'Second' });
    await second.sendRequest('DELETE', `/households/${id}/members/${memberId}`);
    await second.leaveHousehold();

    expect(logLines).toHaveLength(10);
    expect(logLines.join('')).not.toMatch(privateValuePattern);
  });

  test.each([
    [
      'an unknown route',
      '404 routeNotFound',
      () => first.sendRequest('GET', `/phones/${first.id}`),
    ],
    [
      'an unknown method',
      '404 routeNotFound',
      () => first.sendRequest('POST', `/devices/${first.id}`),
    ],
    [
      'a malformed URL',
      '400 invalidRequest',
      () => first.sendRequest('PUT', `/devices/${first.id}%zz`),
    ],
    [
      'an oversized parameter',
      '400 invalidRequest',
      () => first.sendRequest('PUT', `/devices/${first.id.repeat(4)}`),
    ],
    [
      'another device',
      '403 deviceMismatch',
      () => first.sendRequest('PUT', `/devices/${second.id}`),
    ],
    [
      'an invalid field',
      '400 invalidRequest',
      () => first.reportState({ monitoringState: first.id }),
    ],
    [
      'malformed JSON',
      '400 invalidRequest',
      () => first.sendRequest('POST', '/households/join', { body: `{"code":${code}` }),
    ],
    [
      'an exception that quotes private values',
      '500 internalError',
      () => {
        const error = Object.assign(new Error(`Key\n${first.id}`), { detail: `${code} Second` });
        jest.spyOn(repository, 'updateMember').mockRejectedValue(error);
        return first.reportState();
      },
    ],
  ])('answers %s with %s and no private value', async (_case, expectedFailure, sendRequest) => {
    const response = await sendRequest();

    expect(formatFailure(response)).toBe(expectedFailure);
    expect(response.body + logLines.join('')).not.toMatch(privateValuePattern);
  });

  test('logs the type, code and stack of an exception', async () => {
    const error = Object.assign(new TypeError('private'), { code: '23505' });
    jest.spyOn(repository, 'updateMember').mockRejectedValue(error);

    await first.reportState();

    expect(JSON.parse(logLines.at(-2)).err).toMatchObject({
      type: 'TypeError',
      code: '23505',
      stack: expect.stringContaining('logging.test.ts'),
    });
  });
});
