import SwaggerParser from '@apidevtools/swagger-parser';
import { createFakeApi, type FakeApi } from '../../../dev/fake-api/createFakeApi';
import { request } from '../support/request';

interface Operation {
  summary?: string;
  responses: Record<string, object>;
}

let api: FakeApi;
let description: { paths: Record<string, Record<string, Operation>> };

beforeAll(async () => {
  api = await createFakeApi();
  description = (await request(api, 'GET', '/v1/openapi.json')).body;
});

afterAll(() => api.server.close());

function routesWhere(isWanted: (operation: Operation) => boolean): string[] {
  return Object.entries(description.paths).flatMap(([path, operations]) =>
    Object.entries(operations)
      .filter(([, operation]) => isWanted(operation))
      .map(([method]) => `${method} ${path}`),
  );
}

test('the description is valid OpenAPI', async () => {
  const { body } = await request(api, 'GET', '/v1/openapi.json');

  await expect(SwaggerParser.validate(body)).resolves.toMatchObject({ openapi: '3.1.0' });
});

test('every route has a summary', () => {
  expect(routesWhere(({ summary }) => !summary)).toEqual([]);
});

test('every route describes its success', () => {
  expect(
    routesWhere(({ responses }) => !Object.keys(responses).some(status => status.startsWith('2'))),
  ).toEqual([]);
});

test('sessions are described as bearer tokens', () => {
  expect(description).toHaveProperty('components.securitySchemes.session.scheme', 'bearer');
});

test.each([
  ['/v1/auth/sign-in', 'Open to anyone.', []],
  ['/v1/me/password', 'For any signed-in user.', [{ session: [] }]],
  ['/v1/cases/edits', 'For users with a verified email.', [{ session: [] }]],
  ['/v1/records', 'For curators only.', [{ session: [] }]],
])('POST %s states its access: %s', (path, audience, security) => {
  expect(description.paths[path].post).toMatchObject({ description: audience, security });
});

test('a route describes the shape of its errors', () => {
  expect(description.paths['/v1/me'].get.responses.default).toMatchObject({
    content: { 'application/json': { schema: { required: ['code', 'message'] } } },
  });
});

test('the upload describes the fields of both its forms', () => {
  const forms = [
    { required: ['recordId', 'file'] },
    { required: ['id', 'caseId', 'evidenceId', 'file'] },
  ];

  expect(description.paths['/v1/media'].post).toMatchObject({
    requestBody: { content: { 'multipart/form-data': { schema: { anyOf: forms } } } },
  });
});
