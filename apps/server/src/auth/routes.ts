import * as api from '@fam/domain/api/auth';
import { publicRoute, userRoute } from '../http/route';
import { accountOf, userWithEmail } from './account';
import { redeemCode, sendCode } from './codes';
import { endSession, startSession } from './sessions';

export const authRoutes = [
  publicRoute(api.requestCode, (services, { body }) => sendCode(services, body.email)),
  publicRoute(api.verifyCode, async (services, { body }) => {
    await redeemCode(services, body.email, body.code);
    const { db } = services.database;
    const user = await userWithEmail(db, body.email, services.now());
    return { token: await startSession(services, user.id), ...(await accountOf(db, user)) };
  }),
  userRoute(api.getAccount, ({ services, user }) => accountOf(services.database.db, user)),
  userRoute(api.signOut, ({ services, user }) => endSession(services, user.tokenHash)),
];
