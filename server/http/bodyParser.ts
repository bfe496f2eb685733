import type { FastifyInstance } from 'fastify';

/**
 * Parses each body as JSON and treats an empty one as absent. HTTP clients label a request
 * without a body with various content types, which Fastify's default parsers reject.
 */
export function addBodyParser(server: FastifyInstance): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.removeAllContentTypeParsers();
  server.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else void parseJson(request, body, done);
  });
}
