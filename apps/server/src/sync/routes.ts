import { readChanges } from '@fam/domain/api/sync';
import { readRoute, type Route } from '../http/route';
import { changesSince } from './changes';

export const syncRoutes: Route[] = [readRoute(readChanges, (scope, { query }) => changesSince(scope, query))];
