import type { Auth } from 'firebase-admin/auth';
import { randomBytes } from 'node:crypto';

interface ClaimedAccount {
  readonly userId: string;
  readonly wasPasswordRemoved: boolean;
}

/** Finds or creates the account of `email`, for a caller who has proved to own that address. */
export async function claimAccount(
  auth: Auth,
  email: string,
  callerUserId: string | null,
): Promise<ClaimedAccount> {
  const [user] = (await auth.getUsers([{ email }])).users;
  if (!user) {
    const { uid } = await auth.createUser({ email, emailVerified: true });
    return { userId: uid, wasPasswordRemoved: false };
  }
  // Anyone can register another person's address with a password, and must not keep access.
  const isPasswordUntrusted = !user.emailVerified && user.uid !== callerUserId;
  if (isPasswordUntrusted) {
    await auth.updateUser(user.uid, { password: randomBytes(32).toString('base64') });
    await auth.revokeRefreshTokens(user.uid);
  }
  if (!user.emailVerified) await auth.updateUser(user.uid, { emailVerified: true });
  return { userId: user.uid, wasPasswordRemoved: isPasswordUntrusted };
}
