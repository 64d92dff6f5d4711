import { fileURLToPath } from 'node:url';
import { importAssets } from '@fam/domain/api/exchange';
import { reportSummary } from '@fam/domain/api/reports';
import { expect, test } from 'vitest';
import { useInstallation } from '../testing/installation';
import { foundCompany, runCommand, startProcess } from '../testing/process';
import { gitRepository, installFrom, packedFile } from './testing/packaging';

const CSV = fileURLToPath(
  new URL('../../../../packages/domain/src/csv/fixtures/ten-rows-two-bad.csv', import.meta.url),
);

const site = useInstallation();

test.each([
  ['a packed file', packedFile],
  ['a git URL', gitRepository],
])(
  'installed from %s, it signs in, imports, reports, backs up, and serves the app and the demo',
  async (_, sourceIn) => {
    const program = await installFrom(await sourceIn(site.folder), site.folder);
    const server = await startProcess(site.env, ['serve'], program);
    const { admin, addAsset } = await foundCompany(server);
    await addAsset('A-1');
    const { rows } = JSON.parse((await runCommand(['check-import', CSV], {}, program)).stdout);
    expect(await admin.call(importAssets, { body: { rows } })).toMatchObject({ created: 8, errors: [] });
    expect(await admin.call(reportSummary)).toMatchObject({ assetCount: 9, totalCost: '93850.49' });
    expect((await admin.get('/reports/register.csv?asOf=2025-01-15')).body).toMatch(/^A-1,.*,10000\.00\r$/m);

    const [, script] = /<script src="([^"]+)"/.exec((await admin.get('/app/')).body)!;
    expect((await admin.get(script)).body).toContain('Add first asset');
    for (const command of ['backup', 'verify'])
      expect(await runCommand([command], site.env, program)).toMatchObject({ code: 0, stderr: '' });
    expect(await server.stop()).toBe(0);

    const demo = await startProcess({ PORT: '0' }, ['demo'], program);
    expect((await demo.client('demo-viewer').call(reportSummary)).assetCount).toBeGreaterThan(100);
  },
  600_000,
);
