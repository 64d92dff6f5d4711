import { endpointKey } from '@fam/domain/api/endpoint';
import { ROLES } from '@fam/domain/roles';
import { beforeAll, expect, test } from 'vitest';
import { ENDPOINTS } from '../routes';
import type { Company } from '../testing/company';
import { describeServer } from '../testing/engines';
import { type Sample, sampleOf, worldOf } from '../testing/samples';

const MEMBER_ROUTES = ENDPOINTS.filter(({ access }) => access !== 'public' && access !== 'user').map(
  (endpoint) => [endpointKey(endpoint), endpoint] as const,
);

// Written apart from the product's own table. The first pattern that matches a route decides.
const ALLOWED: [RegExp, string][] = [
  [
    / \/(members|organizations|backups|import|export)\b|^(?!GET)\w+ \/(locations|departments|categories|providers)/,
    'admin',
  ],
  [/^GET \/reports/, 'admin manager auditor viewer'],
  [/^GET \/audits/, 'admin manager auditor'],
  [/ \/audits/, 'admin auditor'],
  // Only its requester changes a request, and the samples are the administrator's.
  [/^PATCH \/(transfers|disposals)/, 'admin'],
  [/^POST \/tasks(\/:id\/cancel)?$|^PATCH \/tasks/, 'admin manager'],
  [/ \/tasks|^GET \/orders|\/orders\/:id\/(start|complete)$/, 'admin manager technician'],
  [/^POST \/assets\/:id\/(usage|condition|attachments)$|^POST \/transfers$/, 'admin manager technician'],
  [/^(?!GET)\w+ \/(assets|transfers|disposals|orders)| \/plans/, 'admin manager'],
  [
    /^GET \/(assets|attachments|activity|references|locations|departments|categories|providers|transfers|disposals|changes)/,
    ROLES.join(' '),
  ],
];

const isNewId = (name: string) => ['id', 'taskId', 'nextTaskId'].includes(name);

/** Our request, with one of its ids at a time replaced by theirs. */
function* withTheirIds(ours: Sample, theirs: Sample) {
  for (const part of ['params', 'query', 'body'] as const)
    for (const [name, value] of Object.entries(theirs[part] ?? {}))
      if (part === 'params' || (/Ids?$/.test(name) && !isNewId(name)))
        yield [name, { ...ours, [part]: { ...ours[part], [name]: value } }] as const;
}

describeServer('every route', (server) => {
  let ours: Company, theirs: Company;
  beforeAll(async () => {
    [ours, theirs] = [await server.company(), await server.company({ name: 'Theirs' })];
  });
  const rowsOf = async ({ org }: Company) =>
    server.db.selectFrom('organizations').selectAll().where('id', '=', org.id).execute();

  test('is in the OpenAPI document, which has no others', async () => {
    const { paths } = (await server.client().get('/openapi.json')).body;
    const listed = Object.entries<object>(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`),
    );
    expect(listed.filter((key) => !key.includes('/.well-known/')).sort()).toEqual(
      ENDPOINTS.map(endpointKey)
        .filter((key) => !key.includes('/.well-known/'))
        .sort(),
    );
  });

  test('but sign-in and health needs a token, and the demo tokens are none', async () => {
    const open = /^GET \/(health|\.well-known)|^POST \/auth\/(code|passkeys\/assertion)/;
    for (const endpoint of ENDPOINTS.filter((candidate) => !open.test(endpointKey(candidate))))
      for (const token of [undefined, 'demo-admin']) {
        const params = new Proxy({}, { get: () => ours.org.id });
        expect((await server.client(token).attempt(endpoint, { params })).status, endpointKey(endpoint)).toBe(
          401,
        );
      }
  });

  test.each(MEMBER_ROUTES)('%s serves exactly its roles', async (key, endpoint) => {
    const [, allowed] = ALLOWED.find(([pattern]) => pattern.test(key))!;
    let sample = await sampleOf(endpoint, worldOf(ours));
    for (const role of ROLES) {
      const { status, body } = await ours[role].attempt(endpoint, sample);
      expect(status < 300 ? 'served' : status, `${role}: ${body.message}`).toBe(
        allowed.includes(role) ? 'served' : 403,
      );
      if (status < 300 && endpoint.method !== 'GET') sample = await sampleOf(endpoint, worldOf(ours));
    }
  });

  test.each(MEMBER_ROUTES)(
    "%s neither shows nor takes another organization's records",
    async (_, endpoint) => {
      const theirSample = await sampleOf(endpoint, worldOf(theirs, 'Theirs'));
      const before = await rowsOf(theirs);
      const sample = await sampleOf(endpoint, worldOf(ours));
      for (const [name, mixed] of withTheirIds(sample, theirSample))
        expect((await ours.admin.attempt(endpoint, mixed)).status, name).toBe(404);
      expect((await ours.admin.attempt(endpoint, theirSample, { 'x-org-id': theirs.org.id })).status).toBe(
        403,
      );
      expect(await rowsOf(theirs)).toEqual(before);

      // Once their record exists, its id cannot be taken over.
      await theirs.admin.call(endpoint, theirSample);
      for (const name of Object.keys(sample.body ?? {}).filter(isNewId)) {
        if (endpoint.path.endsWith('/revisions') || endpoint.path.endsWith('/marks')) continue;
        const taken = { ...sample, body: { ...sample.body, [name]: theirSample.body![name] } };
        expect((await ours.admin.attempt(endpoint, taken)).status, name).toBe(409);
      }

      const unfiltered = await ours.admin.attempt(endpoint, { ...sample, query: {} });
      const reply = unfiltered.status < 300 ? unfiltered.body : await ours.admin.call(endpoint, sample);
      expect(JSON.stringify(reply)).not.toMatch(new RegExp(`Theirs|${theirs.org.id}|${theirs.admin.email}`));
    },
  );
});
