import * as api from '@fam/domain/api/organizations';
import { userRoute } from '../http/route';
import { createOrganization } from './create-organization';

export const organizationRoutes = [userRoute(api.createOrganization, createOrganization)];
