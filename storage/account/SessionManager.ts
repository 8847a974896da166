import Joi from 'joi';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { validateRecord } from '@/core/records/recordText';
import type { User } from '@/services/auth/Authentication';
import { SIGNED_OUT_NAMESPACE } from '@/storage/projects/LibraryContext';
import { MutableRecord, type RecordFormat } from '@/storage/records/MutableRecord';
import { moveWork } from '@/storage/sync/moveWork';
import { createTaskQueue } from '@/utils/createTaskQueue';

import { openSession, type Session, type SessionServices } from './Session';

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

const RECORD_FORMAT: RecordFormat<SignInRecord> = {
  version: 1,
  validate: (value) => validateRecord(RECORD_SCHEMA, value),
};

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
    // After another failure, the next launch resumes again.
    manager.enqueue(() => manager.resumeInterruptedTasks()).catch(() => undefined);
    return manager;
  }

  /** Resolves once `store` holds the session of `user`. When it rejects, nothing has changed. */
  switchUser(user: User | null): Promise<void> {
    return this.enqueue(() => this.replaceSession(user));
  }

  /** Switches to signed-out work, and removes everything of `userId` from the device. */
  removeAccount(userId: string): Promise<void> {
    return this.enqueue(async () => {
      await this.replaceSession(null);
      this.sessions.delete(userId);
      await this.updateRecord({ deletedUserId: userId });
      await this.eraseNamespace(userId);
    });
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

  /** Full storage must not block signing in or out. Firebase corrects `user` at the next launch. */
  private async updateRecord(changes: Partial<SignInRecord>): Promise<void> {
    const value = { user: null, deletedUserId: null, ...this.record.value, ...changes };
    await this.record.write(value).catch(() => undefined);
  }

  private async resumeInterruptedTasks(): Promise<void> {
    const { user, session } = this.store.getState();
    if (user && !(await this.moveSignedOutWork(session))) {
      this.store.setState({ hasUnmovedWork: true });
    }
    const userId = this.record.value?.deletedUserId;
    if (userId) await this.eraseNamespace(userId);
  }

  private async eraseNamespace(userId: string): Promise<void> {
    const { keyValue, files } = this.services;
    const keys = await keyValue.getAllKeys();
    await keyValue.removeMany(keys.filter((key) => key.startsWith(`${userId}/`)));
    await files.remove(`documents/${userId}`);
    await files.remove(`cache/${userId}`);
    await this.updateRecord({ deletedUserId: null });
  }
}
