import { sourceInputSchema } from './sourceInput';

const CLEAN_URL = 'https://cgm.example.org/readings';

function getIssue(input) {
  const [{ path, message }] = sourceInputSchema.safeParse(input).error.issues;
  return { field: path[0], message };
}

test.each([
  'cgm.example.org/readings',
  '  https://cgm.example.org/readings\n',
  'HTTPS://CGM.Example.org/readings',
  'https:// cgm.example.org/readings',
  'https://cgm.example.org/read\nings',
  '\u200bhttps://cgm.example.org/readings',
  'https://cgm.example.org:443/readings#latest',
])('normalizes the address %j', (url) => {
  expect(sourceInputSchema.parse({ url, token: '' }).url).toBe(CLEAN_URL);
});

test.each([
  ['localhost:8082/readings', 'http://localhost:8082/readings'],
  ['http://127.0.0.1:8082/readings', 'http://127.0.0.1:8082/readings'],
  ['http://[::1]/readings', 'http://[::1]/readings'],
])('allows HTTP for the loopback address %s', (url, expectedUrl) => {
  expect(sourceInputSchema.parse({ url, token: '' }).url).toBe(expectedUrl);
});

test.each([
  [`${CLEAN_URL}?token=read-1a2b`, 'read-1a2b'],
  [`${CLEAN_URL}?Token=a+b%3D`, 'a+b='],
  ['https://my%21secret@cgm.example.org/readings', 'my!secret'],
])('moves the token out of %s', (url, token) => {
  expect(sourceInputSchema.parse({ url, token: 'previous' })).toEqual({ url: CLEAN_URL, token });
});

test('keeps query parameters other than the token', () => {
  const { url } = sourceInputSchema.parse({ url: `${CLEAN_URL}?user=7&token=abc`, token: '' });

  expect(url).toBe(`${CLEAN_URL}?user=7`);
});

test.each([
  ['', 'Enter the address'],
  ['nightscout', 'doesn’t look like a web address'],
  ['carer@example.org', 'doesn’t look like a web address'],
  ['https://', 'doesn’t look like a web address'],
  ['my site.example.org', 'can’t contain spaces'],
  ['http://cgm.example.org', 'must start with https://'],
  ['http://localhost.example.org', 'must start with https://'],
  ['http://127.0.0.1.example.org', 'must start with https://'],
  ['ftp://localhost/readings', 'must start with https://'],
  ['https://name:password@cgm.example.org', 'Remove the name and password'],
])('rejects the address %j', (url, message) => {
  expect(getIssue({ url, token: '' })).toEqual({
    field: 'url',
    message: expect.stringContaining(message),
  });
});

test('rejects an address over 2000 characters', () => {
  expect(getIssue({ url: CLEAN_URL + 'a'.repeat(2000), token: '' }).message).toContain('too long');
});

test.each(['abc-123\n', ' abc-123 ', 'Bearer abc-123', 'abc-\u200b123'])(
  'normalizes the token %j',
  (token) => {
    expect(sourceInputSchema.parse({ url: CLEAN_URL, token }).token).toBe('abc-123');
  },
);

test.each([
  { url: CLEAN_URL, token: 'abc–123' },
  { url: CLEAN_URL, token: 'abc\u0000' },
  { url: `${CLEAN_URL}?token=%F0%9F%94%91`, token: '' },
])('rejects a token that a header cannot hold: %j', (input) => {
  expect(getIssue(input)).toEqual({ field: 'token', message: expect.stringContaining('plain') });
});

test('rejects a token over 2000 characters', () => {
  expect(getIssue({ url: CLEAN_URL, token: 'a'.repeat(2001) }).message).toContain('too long');
});
