import { expect, test } from 'vitest';
import { sortBoard } from '../../domain/board';
import { HOUR, MINUTE } from '../../domain/time';

const NOW = Date.parse('2027-03-09T12:00Z');

const request = (id, status, fields = {}) => ({
  id,
  status,
  title: id,
  studio: 'Harbor',
  starts_at: NOW + HOUR,
  duration_min: 60,
  flags: [],
  updated_at: 0,
  ...fields,
});

const board = (...requests) =>
  Object.entries(sortBoard(requests, NOW)).flatMap(([part, items]) => items.map(({ id }) => `${part} ${id}`));

test('an open class leaves the board at its start, and a covered one at its end', () => {
  expect(
    board(
      request('missed', 'open', { starts_at: NOW }),
      request('running', 'claimed', { starts_at: NOW - 59 * MINUTE }),
      request('ended', 'claimed', { starts_at: NOW - HOUR }),
    ),
  ).toEqual(['covered running']);
});

test('an unanswered “Still on?” needs attention', () => {
  expect(board(request('flow', 'claimed', { check_in: 'unanswered' }))).toEqual(['flagged flow']);
});

test('a request that two lists hold shows once, as it is now', () => {
  expect(board(request('flow', 'claimed', { updated_at: 1 }), request('flow', 'open'))).toEqual([
    'covered flow',
  ]);
});

test('a class that lost its poster is offered until it is posted again, however that is typed', () => {
  const lost = request('Mat Pilates', 'cancelled', { poster_left: true });
  expect(board(lost, request('withdrawn', 'cancelled'))).toEqual(['orphaned Mat Pilates']);
  expect(board(lost, request('mat  pilates', 'open'))).toEqual(['uncovered mat  pilates']);
});
