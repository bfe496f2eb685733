import {
  createTestDevice,
  createTestHousehold,
  formatFailure,
} from '../../dev/server/apiTestClient';
import { describeEachRepository } from '../../dev/server/serverTestContext';

const UUID = '3f0c1d52-7b1e-4c55-9a52-0d6f4f1e8a10';
const JSON_HEADERS = { 'content-type': 'application/json' };

describeEachRepository((createTestServer) => {
  let server, device;
  beforeEach(() => {
    ({ server } = createTestServer());
    device = createTestDevice(server);
  });

  describe('credential', () => {
    test.each([
      ['POST', '/households'],
      ['POST', '/households/join'],
      ['GET', `/households/${UUID}/devices`],
      ['DELETE', `/households/${UUID}/members/${UUID}`],
      ['POST', `/households/${UUID}/escalate`],
      ['PUT', `/devices/${UUID}`],
      ['DELETE', `/devices/${UUID}`],
      ['GET', `/devices/${UUID}/pushes`],
      ['DELETE', `/devices/${UUID}/pushes/${UUID}`],
    ])('is required for %s %s', async (method, url) => {
      expect(formatFailure(await server.inject({ method, url }))).toBe('401 invalidCredential');
    });

    test.each([UUID, `Basic ${UUID}`, 'Bearer', 'Bearer phone', `Bearer ${UUID} ${UUID}`])(
      'is malformed as %j',
      async (authorization) => {
        const response = await device.sendRequest('POST', '/households', {
          headers: { authorization },
        });

        expect(formatFailure(response)).toBe('401 invalidCredential');
      },
    );

    test('is case-insensitive', async () => {
      const { first } = await createTestHousehold(server);

      const response = await first.sendRequest('GET', `/devices/${first.id.toUpperCase()}/pushes`, {
        headers: { authorization: `bearer ${first.id.toUpperCase()}` },
      });

      expect(response.statusCode).toBe(200);
    });
  });

  describe('body', () => {
    test.each(['application/json', 'application/x-www-form-urlencoded'])(
      'may be empty with the content type %s when the route takes none',
      async (contentType) => {
        const headers = { 'content-type': contentType };

        expect((await device.sendRequest('POST', '/households', { headers })).statusCode).toBe(201);
      },
    );

    test.each(['', '{"code":', 'null', '[]', '{}', '{"__proto__":{}}'])(
      'is invalid as %j for a join',
      async (body) => {
        const options = { body, headers: JSON_HEADERS };

        const response = await device.sendRequest('POST', '/households/join', options);

        expect(formatFailure(response)).toBe('400 invalidRequest');
      },
    );

    test('names the invalid field in the error message', async () => {
      const response = await device.joinHousehold('K7MQ2X', { label: 'a'.repeat(41) });

      expect(response.json().message).toBe('body/device/label: Use 40 characters or fewer.');
    });

    test.each([
      [4096, 201],
      [4097, 413],
    ])('of %i bytes returns %i', async (byteCount, expectedStatusCode) => {
      const options = { body: '{}'.padEnd(byteCount), headers: JSON_HEADERS };

      const response = await device.sendRequest('POST', '/households', options);

      expect(response.statusCode).toBe(expectedStatusCode);
    });
  });

  test('forbids caching of a response', async () => {
    expect((await server.inject('/health')).headers['cache-control']).toBe('no-store');
  });

  describe('rate limit', () => {
    /** Each request comes from a new device, so only the address links them. */
    async function sendRequests(requestCount, url, options) {
      const responses = [];
      for (let index = 0; index < requestCount; index += 1) {
        responses.push(await createTestDevice(server).sendRequest('POST', url, options));
      }
      return responses;
    }

    const createForwardedOptions = (address) => ({ headers: { 'x-forwarded-for': address } });

    test.each([
      ['/households', 201],
      ['/households/join', 404],
    ])('refuses the eleventh POST %s in a minute', async (url, expectedStatusCode) => {
      const body = { code: 'O0I1O0', device: { label: 'Phone', battery: 1, charging: true } };

      const responses = await sendRequests(11, url, { body });

      expect(responses[9].statusCode).toBe(expectedStatusCode);
      expect(formatFailure(responses[10])).toBe('429 rateLimited');
    });

    test('counts creations and joins separately', async () => {
      const responses = await sendRequests(10, '/households');

      expect((await device.joinHousehold(responses[0].json().code)).statusCode).toBe(200);
    });

    test('does not limit escalations', async () => {
      const { id, first } = await createTestHousehold(server);

      const responses = await Promise.all(
        Array.from({ length: 11 }, () => first.sendEscalation(id)),
      );

      expect(responses.map(({ statusCode }) => statusCode)).toEqual(Array(11).fill(200));
    });

    test.each([
      [undefined, 429],
      [['127.0.0.1'], 201],
    ])(
      'with trustedProxies %j answers a second forwarded address with %i',
      async (trustedProxies, expectedStatusCode) => {
        ({ server } = createTestServer({ trustedProxies }));
        await sendRequests(10, '/households', createForwardedOptions('192.0.2.1'));

        const [response] = await sendRequests(
          1,
          '/households',
          createForwardedOptions('192.0.2.2'),
        );

        expect(response.statusCode).toBe(expectedStatusCode);
      },
    );
  });
});
