import { randomUUID } from 'node:crypto';
import { requestFieldsInput } from '../../domain/requests/fields';
import { toSaved } from '../../domain/timetable/saving';
import { server } from '../support/browser';

/** Gives a person weekly classes at one studio. Each is a group, a weekday and a time. */
export async function teach(cast, { uid }, classes) {
  const studios = [];
  for (const [group, weekday, time] of classes) {
    const fields = requestFieldsInput.parse(await cast.classInput(group, { door_code: '0042#' }));
    const { studio, savedClass } = toSaved(
      { ...fields, weekday, time, weekly: true, currency: 'USD' },
      { studios, classes: [] },
      randomUUID,
      0,
    );
    studios.push(studio);
    await server.db.doc(`profiles/${uid}/savedClasses/${savedClass.id}`).set(savedClass);
    await server.db.doc(`profiles/${uid}/studios/${studio.id}`).set(studio);
  }
}

/** Counts what the page itself receives from now on. */
export async function countTaps(page) {
  const counts = await page.evaluateHandle(() => {
    const seen = { taps: 0, keys: 0 };
    addEventListener('pointerdown', () => seen.taps++, true);
    addEventListener('input', () => seen.keys++, true);
    return seen;
  });
  return () => counts.jsonValue();
}
