import Joi from 'joi';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { User } from '@/services/auth/Authentication';
import { SIGNED_OUT_NAMESPACE } from '@/storage/projects/LibraryContext';
import { createRecordFormat, MutableRecord } from '@/storage/records/MutableRecord';
import { moveWork } from '@/storage/sync/moveWork';
import { createTaskQueue } from '@/utils/createTaskQueue';

import { openSession, type Session, type SessionServices } from './Session';
import { eraseStoredAccount, fetchIsDeleted, listStoredUserIds } from './storedAccounts';

export interface SessionState {
  readonly user: User | null;
  readonly session: Session;
  /** Some signed-out work could not be moved into the account. The next launch tries again. */
  readonly hasUnmovedWork?: boolean;
}

interface SignInRecord {
  /** Lets the app open this user's library at launch, without waiting for Firebase. */
  readonly user: User | null;
  /** A deleted account whose data may still be on the device. */
  readonly deletedUserId: string | null;
}

const RECORD_SCHEMA = Joi.object<SignInRecord>({
  user: Joi.object({
    id: Joi.string(),
    email: Joi.string().allow(''),
    isEmailVerified: Joi.boolean(),
  }).allow(null),
  deletedUserId: Joi.string().allow(null),
});

const RECORD_FORMAT = createRecordFormat<SignInRecord>(1, RECORD_SCHEMA);

function getNamespace(user: User | null): string {
  return user?.id ?? SIGNED_OUT_NAMESPACE;
}

/** Holds the current user's session, and replaces it when the user changes. */
export class SessionManager {
  readonly store: StoreApi<SessionState>;
  /** A session stays open for the whole launch, so no namespace ever has two libraries. */
  private readonly sessions = new Map<string, Session>();
  private readonly enqueue = createTaskQueue();

  private constructor(
    private readonly services: SessionServices,
    private readonly record: MutableRecord<SignInRecord>,
    state: SessionState,
  ) {
    this.store = createStore(() => state);
    this.sessions.set(getNamespace(state.user), state.session);
    state.session.activate();
  }

  /** Opens the session of the user who was signed in last. Reads only the device. */
  static async open(services: SessionServices): Promise<SessionManager> {
    const record = await MutableRecord.read(services.keyValue, 'account', RECORD_FORMAT);
    const user = record.value?.user ?? null;
    const session = await openSession(services, getNamespace(user));
    const manager = new SessionManager(services, record, { user, session });
    // After a failure of either, the next launch tries again.
    manager.enqueue(() => manager.resumeInterruptedTasks()).catch(() => undefined);
    manager.eraseDeletedAccounts().catch(() => undefined);
    return manager;
  }

  /** Resolves once `store` holds the session of `user`. When it rejects, nothing has changed. */
  async switchUser(user: User | null): Promise<void> {
    const previousUser = this.store.getState().user;
    await this.enqueue(() => this.replaceSession(user));
    // Firebase signs a device out when another one deletes its account.
    if (previousUser && previousUser.id !== user?.id)
      this.eraseDeletedAccounts().catch(() => undefined);
  }

  /** Switches to signed-out work, and removes everything of `userId` from the device. */
  removeAccount(userId: string): Promise<void> {
    return this.enqueue(async () => {
      await this.replaceSession(null);
      await this.eraseAccount(userId);
    });
  }

  private async eraseDeletedAccounts(): Promise<void> {
    const isSignedIn = (userId: string): boolean => userId === this.store.getState().user?.id;
    for (const userId of await listStoredUserIds(this.services)) {
      if (isSignedIn(userId) || !(await fetchIsDeleted(this.services, userId))) continue;
      await this.enqueue(async () => {
        if (!isSignedIn(userId)) await this.eraseAccount(userId);
      });
    }
  }

  private async replaceSession(user: User | null): Promise<void> {
    const { user: previousUser, session: previous } = this.store.getState();
    if (shallow(user, previousUser)) return;
    const session = await this.getSession(getNamespace(user));
    if (session !== previous) {
      await previous.deactivate();
      session.activate();
    }
    await this.updateRecord({ user });
    const hasUnmovedWork = user !== null && !(await this.moveSignedOutWork(session));
    this.store.setState({ user, session, hasUnmovedWork });
  }

  /** Resolves to whether it completed. */
  private async moveSignedOutWork(target: Session): Promise<boolean> {
    try {
      const source = await this.getSession(SIGNED_OUT_NAMESPACE);
      await moveWork(source.library.context, target.library.context);
      return true;
    } catch {
      return false;
    }
  }

  private async getSession(namespace: string): Promise<Session> {
    const session = this.sessions.get(namespace) ?? (await openSession(this.services, namespace));
    this.sessions.set(namespace, session);
    return session;
  }

  /**
   * Full storage must not block signing in or out. An outdated record would open the previous user's
   * library at the next launch, so it is removed, and Firebase then restores the user.
   */
  private async updateRecord(changes: Partial<SignInRecord>): Promise<void> {
    if (this.record.readError) return;
    const value = { user: null, deletedUserId: null, ...this.record.value, ...changes };
    await this.record
      .write(value)
      .catch(() => this.record.remove())
      .catch(() => undefined);
  }

  private async resumeInterruptedTasks(): Promise<void> {
    const { user, session } = this.store.getState();
    if (user && !(await this.moveSignedOutWork(session))) {
      this.store.setState({ hasUnmovedWork: true });
    }
    const userId = this.record.value?.deletedUserId;
    if (userId) await this.eraseAccount(userId);
  }

  private async eraseAccount(userId: string): Promise<void> {
    await this.updateRecord({ deletedUserId: userId });
    await this.sessions.get(userId)?.library.context.close();
    this.sessions.delete(userId);
    await eraseStoredAccount(this.services, userId);
    await this.updateRecord({ deletedUserId: null });
  }
}
