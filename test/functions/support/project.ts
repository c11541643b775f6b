import { deleteApp, getApp } from 'firebase-admin/app';
import { addresses } from '../../../dev/launcher/environment';
import { Refusal } from '../../../domain/refusals';
import { runAction } from '../../../functions/src/runAction';
import { createTestServer } from '../../support/server';

/**
 * Monday 1 March, 10:00 in New York, where clocks go forward on the 14th. The year is far off because the
 * rules go by the real clock, which must find every test's classes still to come.
 */
export const START = Date.parse('2094-03-01T15:00:00Z');

export const addressOf = (uid: string) => `${uid}@example.test`;

/** A bare uid stands for that person, signed in and proven. */
const callerOf = (who) =>
  typeof who === 'string' ? { uid: who, email: addressOf(who), emailVerified: true } : who;

async function askEmulator(method: string, path: string, body?: object) {
  const response = await fetch(`${addresses.origin('firestore')}/${path}`, {
    method,
    headers: { authorization: 'Bearer owner' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(await response.text());
  return response.json();
}

/** A test server that can also list, and in the end drop, its whole database. */
export function openProject() {
  const base = createTestServer({ start: START });
  const { db, projectId } = base;
  const root = `v1/projects/${projectId}/databases/(default)/documents`;

  /** The path of every document, at any depth, with the time of its last write. */
  async function versions(): Promise<Record<string, string>> {
    const structuredQuery = {
      from: [{ allDescendants: true }],
      select: { fields: [{ fieldPath: '__name__' }] },
    };
    const rows = await askEmulator('POST', `${root}:runQuery`, { structuredQuery });
    return Object.fromEntries(
      rows.flatMap(({ document }) =>
        document ? [[document.name.split('/documents/')[1], document.updateTime]] : [],
      ),
    );
  }

  async function dump(paths?: string[]) {
    const refs = (paths ?? Object.keys(await versions())).map((path) => db.doc(path));
    const snapshots = refs.length > 0 ? await db.getAll(...refs) : [];
    return Object.fromEntries(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
  }

  const act = (who, name, input?) => runAction(base.server, name, callerOf(who), input);

  /** The details of an action's refusal, or null if it went through. */
  const refusal = (who, name, input?) =>
    act(who, name, input).then(
      () => null,
      (error) => (error instanceof Refusal ? error.details : Promise.reject(error)),
    );

  return {
    ...base,
    cast: base,
    act,
    refusal,
    /** `ok`, or the name of the refusal. */
    attempt: async (who, name, input?) => (await refusal(who, name, input))?.reason ?? 'ok',
    person: (uid: string, name: string, options = {}) =>
      base.person(name, { id: uid, email: addressOf(uid), ...options }),
    doc: async (path: string) => (await db.doc(path).get()).data(),
    all: async (collection: string) => (await db.collection(collection).get()).docs.map((doc) => doc.data()),
    /** Stores documents, given by path. */
    seed: (documents: object) =>
      Object.entries(documents)
        .reduce((batch, [path, data]) => batch.set(db.doc(path), data), db.batch())
        .commit(),
    versions,
    dump,
    async close() {
      await askEmulator('DELETE', `emulator/${root}`);
      await db.terminate();
      await deleteApp(getApp(projectId));
    },
  };
}

export type Project = ReturnType<typeof openProject>;

/** Runs `build` once, through the real actions, and opens a fresh copy of its result on each call. */
export function preset(build: (project: Project) => Promise<unknown>) {
  async function record() {
    const project = openProject();
    await build(project);
    await project.advance();
    await project.db.recursiveDelete(project.db.collection('notifications'));
    const { users } = await project.server.auth.listUsers();
    const documents = await project.dump();
    await project.close();
    return {
      documents,
      accounts: users.map(({ uid, email, emailVerified }) => ({ uid, email, emailVerified })),
    };
  }

  let recorded: ReturnType<typeof record> | undefined;
  return async () => {
    const { documents, accounts } = await (recorded ??= record());
    const project = openProject();
    await Promise.all([project.seed(documents), project.server.auth.importUsers(accounts)]);
    return project;
  };
}
