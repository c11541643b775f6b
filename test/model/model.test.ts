import { test } from 'vitest';
import { playStory } from './play';

test.concurrent.for([1, 2, 3, 4])(
  'the server and the rules follow the model through story %i',
  { timeout: 300_000 },
  async (seed, { expect }) => {
    const { actions, accepted } = await playStory(seed, 60);
    expect(accepted, 'a story of refusals would prove little').toBeGreaterThan(actions / 3);
  },
);
