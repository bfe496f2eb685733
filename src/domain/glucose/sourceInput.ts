import * as z from 'zod';

const MAX_ADDRESS_LENGTH = 2000;
/** Secure storage is only guaranteed to hold 2048 bytes. */
const MAX_TOKEN_LENGTH = 2000;

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;
const LOOPBACK_HOSTNAME_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const HEADER_VALUE_PATTERN = /^[ -~]*$/;
/** Line breaks and zero-width characters, which messaging apps insert into long text. */
const INVISIBLE_CHARACTER_PATTERN = /[\r\n\t\p{Cf}]/gu;

const MESSAGES = {
  missingAddress: 'Enter the address of your glucose source.',
  invalidAddress: 'That doesn’t look like a web address. Check it, or paste it in.',
  addressWithSpace: 'An address can’t contain spaces. Check it, or paste it in.',
  longAddress: 'That is too long for an address. Paste only the link.',
  notHttps: 'The address must start with https:// so that your token stays private.',
  signInDetails: 'Remove the name and password from the address, and enter a read token below.',
  invalidToken: 'A token has only plain letters, digits and symbols. Copy it again.',
  longToken: 'That is too long for a token. Paste only the token.',
};

/** `token` is the credential that the pasted address held, or an empty string. */
type AddressResult = { ok: true; url: string; token: string } | { ok: false; message: string };

function cleanText(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '').trim();
}

/** Removes the token from `url` and returns it. Links hold it as `?token=…` or as `token@host`. */
function extractToken(url: URL): string {
  let token = decodeURIComponent(url.username);
  url.username = '';
  for (const [name, value] of [...url.searchParams]) {
    if (name.toLowerCase() !== 'token') continue;
    // The query parser reads an unescaped "+" as a space.
    token = value.replaceAll(' ', '+');
    url.searchParams.delete(name);
  }
  return token;
}

function parseAddress(text: string): AddressResult {
  const address = cleanText(text).replace(/^(https?):\s*\/\/\s*/i, '$1://');
  if (address === '') return { ok: false, message: MESSAGES.missingAddress };
  if (address.length > MAX_ADDRESS_LENGTH) return { ok: false, message: MESSAGES.longAddress };
  if (/\s/.test(address)) return { ok: false, message: MESSAGES.addressWithSpace };

  try {
    const hasScheme = SCHEME_PATTERN.test(address);
    let url = new URL(hasScheme ? address : `https://${address}`);
    const isLoopback = LOOPBACK_HOSTNAME_PATTERN.test(url.hostname);
    if (!hasScheme && isLoopback) url = new URL(`http://${address}`);

    // Without a scheme, a single word or an email address is more likely a mistake than a host.
    if (!hasScheme && !isLoopback && (!url.hostname.includes('.') || url.username !== '')) {
      return { ok: false, message: MESSAGES.invalidAddress };
    }
    if (url.protocol !== 'https:' && !(url.protocol === 'http:' && isLoopback)) {
      return { ok: false, message: MESSAGES.notHttps };
    }
    if (url.password !== '') return { ok: false, message: MESSAGES.signInDetails };

    const token = extractToken(url);
    return { ok: true, url: url.origin + url.pathname + url.search, token };
  } catch {
    return { ok: false, message: MESSAGES.invalidAddress };
  }
}

const tokenSchema = z
  .string()
  .transform((text) => cleanText(text).replace(/^bearer\s+/i, ''))
  .pipe(
    z
      .string()
      .max(MAX_TOKEN_LENGTH, MESSAGES.longToken)
      .regex(HEADER_VALUE_PATTERN, MESSAGES.invalidToken),
  );

const addressSchema = z.string().transform((text, context) => {
  const result = parseAddress(text);
  if (result.ok) return result;
  context.addIssue(result.message);
  return { url: '', token: '' };
});

/**
 * Parses the source form as typed or pasted. The output `url` is HTTPS (or HTTP on loopback) and
 * holds no credential. A token in the address replaces the one in the token field.
 */
export const sourceInputSchema = z
  .object({ url: addressSchema, token: tokenSchema })
  .transform(({ url: address, token }) => ({ url: address.url, token: address.token || token }))
  .pipe(z.object({ url: z.string(), token: tokenSchema }));
export type SourceInput = z.infer<typeof sourceInputSchema>;
