import { randomUUID } from 'node:crypto';
import { coverSchema, type ClassRequest } from '../../domain/model/requests';
import { savedClassSchema, studioSchema } from '../../domain/model/timetable';
import { dateIn, DAY, HOUR, instantOf, MINUTE, shiftDate } from '../../domain/time';
import { sweep } from '../../functions/src/sweep';
import { recordingServer, switchboard } from '../functions/server';
import { createCast, type Person } from './cast';
import { SAMPLE_PEOPLE, type SampleId } from './people';
import { CLASSES, STUDIOS, type WeeklyClass } from './timetable';

const timetable: WeeklyClass[] = Object.values(CLASSES);

/** People and groups, on a clock that starts months back so that their history can really happen. */
async function openStudio(pastWeeks: number) {
  const today = Date.now();
  const zone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const clock = { now: today - (pastWeeks + 2) * 7 * DAY };
  const recent = () => clock.now > today - 2 * HOUR;
  const server = recordingServer({
    now: async () => clock.now,
    onMail: (mail) => recent() && switchboard.mails.record(mail),
    onPush: (push) => recent() && switchboard.pushes.record(push),
  });
  const cast = createCast(server, zone);

  const people = {} as Record<SampleId, Person>;
  for (const [index, { id, name, email, formats }] of SAMPLE_PEOPLE.entries()) {
    people[id] = await cast.person(name, { id, email, formats, phone: `+1202555014${index}` });
  }
  const { dana, maya, theo, priya, lucia, marcus } = people;
  const groups = {
    team: await cast.group(
      dana,
      [
        maya,
        marcus,
        [theo, { is_priority: true }],
        [priya, { qualified_formats: ['Yoga', 'Meditation'] }],
        [lucia, { qualified_formats: ['Barre', 'Dance'] }],
      ],
      { name: 'Juniper Movement team' },
    ),
    circle: await cast.group(priya, [[maya, { role: 'admin' }], theo], { name: 'Eastside yoga circle' }),
  };

  function startOf({ inDays, time }: WeeklyClass, week = 0) {
    const start = instantOf(shiftDate(dateIn(today, zone), inDays + 7 * week), time, zone);
    if (start === null) throw new Error(`A clock change skips ${time}.`);
    return start;
  }

  function post(weekly: WeeklyClass, week = 0) {
    const { name, group, ...place } = STUDIOS[weekly.studio];
    const fields = { ...weekly.details, ...place, studio: name, starts_at: startOf(weekly, week) };
    return cast.post(people[weekly.teacher], groups[group], fields);
  }

  /** Sends the alerts for what has just happened, then moves the clock on. */
  async function skipTo(time: number) {
    await sweep(server);
    clock.now = Math.max(clock.now, time);
  }

  return { ...cast, db: server.db, pastWeeks, today, zone, clock, people, groups, startOf, post, skipTo };
}
type Studio = Awaited<ReturnType<typeof openStudio>>;

const seen = ({ id, revision }: ClassRequest) => ({ request_id: id, revision });

/** Saved classes are written by their owner's app, so no action makes them. */
async function saveTimetables({ db, groups, today, zone, startOf }: Studio) {
  const studioIds = { juniper: randomUUID(), loft: randomUUID(), boathouse: randomUUID() };
  for (const weekly of timetable) {
    const owner = db.doc(`profiles/${weekly.teacher}`);
    const studio = studioSchema.parse({
      ...STUDIOS[weekly.studio],
      group_id: groups[STUDIOS[weekly.studio].group],
      id: studioIds[weekly.studio],
      updated_at: today,
    });
    const saved = savedClassSchema.parse({
      ...{ music: null, mat_orientation: null, notes: null, regulars_notes: null },
      ...weekly.details,
      id: randomUUID(),
      group_id: studio.group_id,
      currency: 'USD',
      studio_id: studio.id,
      weekday: new Date(dateIn(startOf(weekly), zone)).getUTCDay(),
      time: weekly.time,
      weekly: true,
      updated_at: today,
    });
    await owner.collection('studios').doc(studio.id).set(studio);
    await owner.collection('savedClasses').doc(saved.id).set(saved);
  }
}

/** About every other class needed cover, and nearly all found it. */
async function liveThePast({ people, pastWeeks, today, clock, startOf, post, claim, skipTo }: Studio) {
  const past = Array.from({ length: pastWeeks }, (_, index) => index - pastWeeks)
    .flatMap((week) => timetable.map((weekly) => ({ weekly, week, start: startOf(weekly, week) })))
    .filter(({ start, week }, index) => ((index - week) % 2 === 0 || week === -1) && start < today - DAY)
    .sort((a, b) => a.start - b.start);

  for (const [index, { weekly, week, start }] of past.entries()) {
    await skipTo(start - 3 * DAY);
    const request = await post(weekly, week);
    const substitute = weekly.substitutes[Math.floor(-week / 2) % weekly.substitutes.length];
    await skipTo(clock.now + (31 + ((index * 37) % 90)) * MINUTE);
    if (substitute && index % 13 !== 7) await claim(people[substitute], request);
  }
  await skipTo(today - 20 * HOUR);
  await skipTo(clock.now);
}

/** What people have since done in the app: read their alerts, tapped "Got it", and been paid. */
async function tidyUp({ db, today }: Studio) {
  const writer = db.bulkWriter();
  const all = async (name: string) => (await db.collection(name).get()).docs;
  const paid = (await all('covers'))
    .map((cover) => coverSchema.parse(cover.data()))
    .filter((cover) => cover.starts_at < today - 14 * DAY);
  await Promise.all([
    ...(await all('notifications')).map(({ ref }) => writer.update(ref, { read: true })),
    ...(await all('coverAcks')).map(({ ref }) => writer.update(ref, { acknowledged_at: today - DAY })),
    ...paid.map(({ id, user_id, date }) =>
      writer.set(db.doc(`profiles/${user_id}/paidMarks/${id}`), { cover_id: id, date, paid_at: today - DAY }),
    ),
    writer.close(),
  ]);
}

/** One class in each state: covered, covering, flagged, open, SOS and in its head start. */
async function planTheWeek({ people, groups, today, act, invite, post, claim, skipTo }: Studio) {
  const { dana, maya, theo, priya, marcus, noor } = people;
  const pilates = await post(CLASSES.pilates);
  const vinyasa = await post(CLASSES.vinyasa);
  await skipTo(today - 19 * HOUR);
  await claim(maya, pilates);
  await claim(theo, vinyasa);

  await skipTo(today - 6 * HOUR);
  const yin = await claim(priya, await post(CLASSES.yin));
  await post(CLASSES.barre);
  await post(CLASSES.slow);
  await skipTo(today - 3 * HOUR);
  await act(maya, 'editRequest', {
    ...seen(yin),
    starts_at: new Date(yin.starts_at + 30 * MINUTE).toISOString(),
  });
  await post(CLASSES.pilates, 1);
  const power = await post(CLASSES.power);

  await skipTo(today - 25 * MINUTE);
  await act(marcus, 'sendSos', { request_id: power.id });
  await invite(dana, groups.team, noor.email);
  await skipTo(today);
  await post(CLASSES.core);
  await skipTo(today);
}

export async function loadSampleStudio(pastWeeks = 16): Promise<void> {
  const studio = await openStudio(pastWeeks);
  for (const step of [saveTimetables, liveThePast, tidyUp, planTheWeek]) await step(studio);
}
