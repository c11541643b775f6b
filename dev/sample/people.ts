export const PASSWORD = 'understudy';

const person = <Id extends string>(id: Id, name: string, role: string, formats: string[]) => ({
  id,
  name,
  role,
  formats,
  email: `${id}@example.test`,
});

/** The sample studio's people. The first is the best one to look around as. */
export const SAMPLE_PEOPLE = [
  person('maya', 'Maya Okafor', 'Teaches at two studios', ['Yoga', 'Pilates', 'Meditation']),
  person('dana', 'Dana Whitfield', 'Studio owner', ['Pilates', 'Reformer', 'Barre']),
  person('theo', 'Theo Lindqvist', 'Career sub, priority', ['Yoga', 'Pilates', 'Barre', 'HIIT']),
  person('priya', 'Priya Raman', 'Runs a rotation', ['Yoga', 'Meditation']),
  person('lucia', 'Lucía Ferrer', 'Barre and dance only', ['Barre', 'Dance']),
  person('marcus', 'Marcus Bell', 'Instructor', ['HIIT', 'Strength', 'Yoga']),
  person('noor', 'Noor Haddad', 'New, with an invite', ['Yoga']),
];

export type SampleId = (typeof SAMPLE_PEOPLE)[number]['id'];
