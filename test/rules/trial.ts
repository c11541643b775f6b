import { openProject } from '../functions/support/project';
import { clientsOf, isAllowed, loadRules } from './clients';
import { PEOPLE, SCENE } from './scene';
import type { Row } from './table';

export async function openTrial() {
  const project = openProject();
  const clients = clientsOf(project.projectId);
  await Promise.all([loadRules(project.projectId), project.seed(SCENE)]);

  /** Tries a row signed out, as each person, and as each who is allowed but with an unproven address. */
  async function whoCan({ run, target, allowed, triedBy = PEOPLE }: Row) {
    const tries = [
      ['signed out', 'member', clients.as(null)],
      // A token carries the address in the case in which it was typed.
      ...triedBy.map((uid) => [uid, uid, clients.as(uid, { email: `${uid}@Example.test` })]),
      ...allowed.map((uid) => [`unproven ${uid}`, uid, clients.as(uid, { email_verified: false })]),
    ];
    const able: string[] = [];
    for (const [label, uid, db] of tries) {
      if (!(await isAllowed(run(db, uid)))) continue;
      able.push(label);
      const written = target && project.db.doc(target(uid));
      if (written) await (written.path in SCENE ? written.set(SCENE[written.path]) : written.delete());
    }
    return able.sort();
  }

  return {
    whoCan,
    useRules: (rules: string) => loadRules(project.projectId, rules),
    close: () => Promise.all([project.close(), clients.close()]),
  };
}
