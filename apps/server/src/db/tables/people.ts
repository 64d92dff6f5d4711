import type { Passkey } from '@fam/domain/api/passkeys';
import type { Member, Organization } from '@fam/domain/people/records';

export interface PeopleTables {
  users: { id: string; email: string; createdAt: string };
  sessions: { tokenHash: string; userId: string; createdAt: string; expiresAt: string };
  signInCodes: {
    id: string;
    email: string;
    codeHash: string;
    wrongTries: number;
    createdAt: string;
    usedAt: string | null;
  };
  passkeys: Passkey & {
    userId: string;
    credentialId: string;
    /** base64url */
    publicKey: string;
    counter: number;
  };
  /** `userId` is who is registering; a challenge for signing in has none. */
  passkeyChallenges: { challengeHash: string; userId: string | null; expiresAt: string };
  organizations: Organization & {
    /** The last number given to a change. Each changed row takes the next, in commit order. */
    seq: number;
    /** The `seq` of the last change to a reference list or a member. */
    referencesSeq: number;
    /** Minor units, disposed assets included; text because it can pass 2^53. */
    lifetimeCost: string;
  };
  /** `createdAt` is when the member joined or, until then, was invited. */
  members: Member & { createdAt: string };
}
