import * as api from '@fam/domain/api/activity';
import { readRoute } from '../http/route';
import { listEvents } from './list-events';

export const activityRoutes = [readRoute(api.listActivity, (scope, { query }) => listEvents(scope, query))];
