import { type Endpoint, endpointKey } from '@fam/domain/api/endpoint';
import { ASSET_PART_VIEWS } from './asset-parts';
import { ASSET_VIEWS } from './assets';
import { AUDIT_VIEWS } from './audits';
import { REFERENCE_VIEWS } from './references';
import { TASK_VIEWS } from './tasks';
import type { View } from './view';

const VIEWS = new Map(
  [...ASSET_VIEWS, ...ASSET_PART_VIEWS, ...REFERENCE_VIEWS, ...TASK_VIEWS, ...AUDIT_VIEWS].map((view) => [
    endpointKey(view.endpoint),
    view,
  ]),
);

export const viewFor = (endpoint: Endpoint): View | undefined => VIEWS.get(endpointKey(endpoint));
