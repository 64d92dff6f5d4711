import * as api from '@fam/domain/api/auth';
import * as passkeys from '@fam/domain/api/passkeys';
import { publicRoute, userRoute } from '../http/route';
import type { Services } from '../services';
import { accountOf, userWithEmail } from './account';
import { redeemCode, sendCode } from './codes';
import { beginAssertion, verifyAssertion } from './passkeys/assertion';
import { domainAssociation } from './passkeys/domain-association';
import { beginRegistration, listPasskeys, registerPasskey, removePasskey } from './passkeys/registration';
import { endSession, startSession } from './sessions';

const signIn = async (services: Services, user: api.Account['user']) => ({
  ...(await accountOf(services, user)),
  token: await startSession(services, user.id),
});

export const authRoutes = [
  publicRoute(api.requestCode, (services, { body }) => sendCode(services, body.email)),
  publicRoute(api.verifyCode, async (services, { body }) => {
    await redeemCode(services, body.email, body.code);
    return signIn(services, await userWithEmail(services.database.db, body.email, services.now()));
  }),
  userRoute(api.getAccount, ({ services, user }) => accountOf(services, user)),
  userRoute(api.signOut, ({ services, user }) => endSession(services, user.tokenHash)),

  userRoute(passkeys.listPasskeys, listPasskeys),
  userRoute(passkeys.beginRegistration, beginRegistration),
  userRoute(passkeys.registerPasskey, registerPasskey),
  userRoute(passkeys.removePasskey, removePasskey),
  publicRoute(passkeys.beginAssertion, beginAssertion),
  publicRoute(passkeys.verifyAssertion, async (services, input) =>
    signIn(services, await verifyAssertion(services, input)),
  ),
  domainAssociation,
];
