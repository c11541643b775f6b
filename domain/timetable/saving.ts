import type { ClassRequest } from '../model/requests';
import { type SavedClass, savedClassSchema, type Studio } from '../model/timetable';
import type { RequestFields } from '../requests/fields';
import { whyOver } from '../requests/permissions';
import { matchKey } from '../text';
import { dateIn, timeIn } from '../time';
import { type OwnClass, weekdayOf } from './occurrences';

export type Slot = Pick<SavedClass, 'weekday' | 'time'>;
export type ClassDetails = Omit<RequestFields, 'starts_at'>;

export interface Saved {
  studios: readonly Studio[];
  classes: readonly SavedClass[];
}

export const weeklySlotOf = (startsAt: number, zone: string): Slot => ({
  weekday: weekdayOf(dateIn(startsAt, zone)),
  time: timeIn(startsAt, zone),
});

export const findStudio = (studios: readonly Studio[], name: string) =>
  studios.find((studio) => matchKey(studio.name) === matchKey(name));

type StudioDetails = Partial<Pick<Studio, 'address' | 'door_code'>>;

/** A blank address or door code keeps the studio's. */
export const withDetails = (
  studio: Pick<Studio, 'id' | 'name'> & StudioDetails,
  details: StudioDetails,
  now: number,
): Studio => ({
  ...studio,
  address: details.address ?? studio.address ?? null,
  door_code: details.door_code ?? studio.door_code ?? null,
  updated_at: now,
});

type Named = Pick<ClassDetails, 'studio' | 'title'>;

function namesakes({ studios, classes }: Saved, { studio, title }: Named) {
  const studioId = findStudio(studios, studio)?.id;
  return classes.filter((saved) => saved.studio_id === studioId && matchKey(saved.title) === matchKey(title));
}

export const findSavedClass = (saved: Saved, wanted: Named & Slot) =>
  namesakes(saved, wanted).find(({ weekday, time }) => weekday === wanted.weekday && time === wanted.time);

/**
 * The studio and saved class to write for a class, reusing those that it repeats. A one-off replaces the
 * last one-off of its name, so that they don't pile up.
 */
export function toSaved(
  details: ClassDetails & Slot & { weekly: boolean; id?: string },
  saved: Saved,
  newId: () => string,
  now: number,
): { studio: Studio; savedClass: SavedClass } {
  const known = findStudio(saved.studios, details.studio);
  const studio = withDetails(known ?? { id: newId(), name: details.studio }, details, now);
  const same = findSavedClass(saved, details) ?? namesakes(saved, details).find(({ weekly }) => !weekly);
  const id = details.id ?? same?.id ?? newId();
  return {
    studio,
    savedClass: savedClassSchema.parse({ ...details, id, studio_id: studio.id, updated_at: now }),
  };
}

export function detailsOf(taught: OwnClass): ClassDetails {
  const { id, studio_id, weekday, time, weekly, updated_at, group, studio, ...details } = taught;
  return { ...details, studio: studio.name, address: studio.address, door_code: studio.door_code };
}

/** The requests that a change to a studio's door code concerns. */
export const upcomingAt = (studio: Pick<Studio, 'name'>, own: readonly ClassRequest[], now: number) =>
  own.filter((request) => !whyOver(request, now) && matchKey(request.studio) === matchKey(studio.name));
