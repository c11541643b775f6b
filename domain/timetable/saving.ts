import type { ClassRequest } from '../model/requests';
import { type SavedClass, savedClassSchema, type Studio, studioSchema } from '../model/timetable';
import { payIn } from '../money';
import type { RequestFields } from '../requests/fields';
import { whyOver } from '../requests/permissions';
import { matchKey } from '../text';
import { dateIn, timeIn } from '../time';
import { type OwnClass, weekdayOf } from './occurrences';

export type Slot = Pick<SavedClass, 'weekday' | 'time'>;
export type ClassDetails = Omit<RequestFields, 'starts_at'>;

type Place = Pick<ClassDetails, 'group_id' | 'studio'>;

/** What a class takes from its studio. */
export const STUDIO_FIELDS = ['door_code', 'address'] as const;
export type StudioDetails = Partial<Pick<Studio, (typeof STUDIO_FIELDS)[number]>>;

export interface Saved {
  studios: readonly Studio[];
  classes: readonly SavedClass[];
}

export const weeklySlotOf = (startsAt: number, zone: string): Slot => ({
  weekday: weekdayOf(dateIn(startsAt, zone)),
  time: timeIn(startsAt, zone),
});

/** Two gyms can each have a "Studio 1", so a name means one studio only within its group. */
const isAt = (studio: Pick<Studio, 'group_id' | 'name'>, place: Place) =>
  studio.group_id === place.group_id && matchKey(studio.name) === matchKey(place.studio);

export const findStudio = (studios: readonly Studio[], place: Place) =>
  studios.find((studio) => isAt(studio, place));

type Named = Place & Pick<ClassDetails, 'title'>;

function namesakes({ studios, classes }: Saved, { title, ...place }: Named) {
  const studioId = findStudio(studios, place)?.id;
  return classes.filter((saved) => saved.studio_id === studioId && matchKey(saved.title) === matchKey(title));
}

export const findSavedClass = (saved: Saved, wanted: Named & Slot) =>
  namesakes(saved, wanted).find(({ weekday, time }) => weekday === wanted.weekday && time === wanted.time);

/**
 * The studio and saved class to write for a class, reusing those that it repeats. A one-off replaces the
 * last one-off of its name, so that they don't pile up. A known studio changes only by what was `typed`.
 */
export function toSaved(
  details: ClassDetails & Slot & { weekly: boolean; currency: string; id?: string; typed?: StudioDetails },
  saved: Saved,
  newId: () => string,
  now: number,
): { studio: Studio; savedClass: SavedClass } {
  const { group_id, studio: name, address, door_code, typed } = details;
  const known = findStudio(saved.studios, details) ?? { id: newId(), group_id, name, address, door_code };
  const studio = studioSchema.parse({ ...known, ...typed, updated_at: now });
  const same = findSavedClass(saved, details) ?? namesakes(saved, details).find(({ weekly }) => !weekly);
  const id = details.id ?? same?.id ?? newId();
  return {
    studio,
    savedClass: savedClassSchema.parse({ ...details, id, studio_id: studio.id, updated_at: now }),
  };
}

export function detailsOf(taught: OwnClass): ClassDetails {
  const { id, studio_id, weekday, time, weekly, updated_at, currency, group, studio, ...details } = taught;
  const pay_minor = payIn(group?.currency ?? currency, taught);
  return { ...details, pay_minor, studio: studio.name, address: studio.address, door_code: studio.door_code };
}

/** The requests that a change to a studio's door code concerns. */
export const upcomingAt = (studio: Studio, own: readonly ClassRequest[], now: number) =>
  own.filter((request) => !whyOver(request, now) && isAt(studio, request));
