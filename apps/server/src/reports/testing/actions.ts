import { reviseValue } from '@fam/domain/api/assets';
import { approveDisposal, requestDisposal } from '@fam/domain/api/disposals';
import { approveTransfer, requestTransfer } from '@fam/domain/api/transfers';
import Papa from 'papaparse';
import type { Company } from '../../testing/company';

/** Changes to an asset through the real routes, each at the asset's present version. */
export function actionsOf(company: Company) {
  const { manager, admin } = company;
  const versionOf = async ({ id }) => (await company.readAsset(id)).version;
  const approved = async (request, approve, asset, fields) => {
    const body = { assetId: asset.id, version: await versionOf(asset), ...fields };
    return admin.call(approve, { params: await manager.call(request, { body }), body: {} });
  };
  return {
    transfer: (asset, fields) =>
      approved(requestTransfer, approveTransfer, asset, { reason: 'Needed there', ...fields }),
    dispose: (asset, fields) =>
      approved(requestDisposal, approveDisposal, asset, { method: 'sale', recoveredAmount: '0', ...fields }),
    revise: async (asset, fields) =>
      manager.call(reviseValue, {
        params: asset,
        body: { version: await versionOf(asset), reason: 'Review', ...fields },
      }),
  };
}

export const csvRecords = (csv: string) => Papa.parse<any>(csv, { header: true, skipEmptyLines: true }).data;

/** A table's headline or total by label. */
export const headlineOf = (table) =>
  Object.fromEntries(table.headline.map(({ label, value }) => [label, value]));
export const totalOf = (table) =>
  Object.fromEntries(table.columns.map(({ label }, at) => [label, table.total[at]]));
