import { getAudit, listAuditLines, listAudits } from '@fam/domain/api/audits';
import type { QueryOf } from '@fam/domain/api/endpoint';
import type { Asset } from '@fam/domain/assets/asset';
import { openingLine } from '@fam/domain/audits/opening';
import type { Audit, AuditLine } from '@fam/domain/audits/records';
import { searchWords } from '@fam/domain/register/keys';
import { fold } from '@fam/domain/text';
import { countByStatus, selectAssets } from '../../store/assets';
import { allAudits, findAudit, lineSearchText, selectLines } from '../../store/audits';
import type { Known } from '../known';
import { comparer, type Listing, listOverlay } from './list-overlay';
import { localPage, recordOverlay, view } from './view';

type LineQuery = QueryOf<typeof listAuditLines>;

const scopeOf = ({ tree }: Known, locationIds: string[]) => locationIds.flatMap((id) => tree.subtreeOf(id));

// The server takes an audit's snapshot when the request arrives. Until then the copy's assets stand in for its lines.

const standIn = (known: Known, auditId: string, asset: Asset): AuditLine =>
  openingLine(`${auditId} ${asset.id}`, auditId, { ...asset, location: known.tree.pathOf(asset.locationId) });

export async function expectedLines(known: Known, locationIds: string[]) {
  const counts = { unchecked: 0, not_counted: 0 };
  for (const { status, count } of await countByStatus(known.database, {
    locationIds: scopeOf(known, locationIds),
  }))
    if (status !== 'disposed') counts[status === 'active' ? 'unchecked' : 'not_counted'] += count;
  return counts;
}

export async function expectedLine(known: Known, audit: Audit, asset: Asset): Promise<AuditLine | undefined> {
  const inScope = asset.status !== 'disposed' && scopeOf(known, audit.locationIds).includes(asset.locationId);
  return inScope && !(await findAudit(known.database, audit.id))
    ? standIn(known, audit.id, asset)
    : undefined;
}

function lineListing(auditId: string, { result, q = '' }: LineQuery) {
  const words = searchWords(q);
  return {
    kind: 'line',
    matches: (line: AuditLine) =>
      line.auditId === auditId &&
      (result ? line.result === result : line.result !== 'withdrawn') &&
      words.every((word) => lineSearchText(line).includes(word)),
    placeOf: ({ tag }: AuditLine) => [fold(tag)],
  } as const satisfies Listing<'line'>;
}

async function standInPage(known: Known, audit: Audit, query: LineQuery, after: AuditLine | undefined) {
  const { matches } = lineListing(audit.id, query);
  const selection = { q: query.q, locationIds: scopeOf(known, audit.locationIds) };
  const lines: AuditLine[] = [];
  let last = after?.assetId ? await known.asset(after.assetId) : undefined;
  const mayMatch = !query.result || query.result === 'unchecked' || query.result === 'not_counted';
  while (mayMatch && lines.length <= query.limit) {
    const paging = { sort: 'tag', limit: 500, after: last, currency: known.books.currency } as const;
    const assets = await selectAssets(known.database, selection, paging);
    if (!(last = assets.at(-1))) break;
    const held = assets.filter(({ status }) => status !== 'disposed');
    lines.push(...held.map((asset) => standIn(known, audit.id, asset)).filter(matches));
  }
  return localPage(lines, query.limit);
}

const auditListing = ({ status }: QueryOf<typeof listAudits>) =>
  ({
    kind: 'audit',
    matches: (audit: Audit) => !status || audit.status === status,
    placeOf: ({ startedAt, id }: Audit) => [startedAt, id],
    descending: true,
  }) as const satisfies Listing<'audit'>;

export const AUDIT_VIEWS = [
  view(getAudit, {
    local: ({ params }, { database }) => findAudit(database, params.id),
    overlay: recordOverlay('audit'),
  }),

  view(listAudits, {
    async local({ query }, { database }, after: Audit | undefined) {
      const listing = auditListing(query);
      const compare = comparer(listing);
      const audits = (await allAudits(database)).filter(listing.matches).sort(compare);
      return localPage(after ? audits.filter((audit) => compare(audit, after) > 0) : audits, query.limit);
    },
    overlay: (pages, { query }, { changes }) => listOverlay(pages, changes, auditListing(query)),
  }),

  view(listAuditLines, {
    isFollowed: () => true,
    async local({ params, query }, known, after: AuditLine | undefined) {
      const copied = await findAudit(known.database, params.id);
      if (copied?.status === 'closed') return undefined;
      if (copied)
        return localPage(
          await selectLines(known.database, params.id, { ...query, limit: query.limit + 1 }, after),
          query.limit,
        );
      const openedHere = known.changes.over('audit', params.id, undefined, known.copy.asOf);
      return openedHere && standInPage(known, openedHere, query, after);
    },
    overlay: (pages, { params, query }, { changes }) =>
      listOverlay(pages, changes, lineListing(params.id, query)),
  }),
];
