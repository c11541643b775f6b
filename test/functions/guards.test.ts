import { expect } from 'vitest';
import { ACTION_NAMES } from '../../domain/actions';
import { CALLS } from './support/calls';
import { addressOf, test } from './support/studio';

const FOR_ANYONE = ['sendCode', 'redeemCode'];
const FOR_ANY_ACCOUNT = [...FOR_ANYONE, 'exportData', 'deleteAccount', 'createGroup'];

const wrongTypesFor = (value: unknown) => [{ nested: true }, [[7]], typeof value === 'string' ? 7 : 'seven'];

test.for(ACTION_NAMES)(
  '%s refuses a wrong caller or input by name, and writes nothing',
  async (name, { studio }) => {
    const [who, input] = await CALLS[name](studio);
    await studio.settle();
    const before = await studio.versions();

    if (!FOR_ANYONE.includes(name)) {
      expect(await studio.attempt(null, name, input)).toBe('signed_out');
      expect(
        await studio.attempt({ uid: who, email: addressOf(who), emailVerified: false }, name, input),
      ).toBe('unproven');
    }
    if (name === 'publishRequests') {
      const { posted, refused } = await studio.act('outsider', name, input);
      expect([posted, Object.values(refused)]).toEqual([
        [],
        input.classes.map(() => ({ reason: 'not_member' })),
      ]);
    } else if (!FOR_ANY_ACCOUNT.includes(name)) {
      expect(await studio.attempt('outsider', name, input)).toBeOneOf([
        'not_member',
        'not_found',
        'invite_not_found',
        'id_taken',
      ]);
    }

    for (const whole of ['text', 7, [input]]) expect(await studio.attempt(who, name, whole)).toBe('invalid');
    for (const [field, value] of Object.entries(input)) {
      const badIds = field.endsWith('_id') ? [`${value}/private/handoff`, `../${value}`] : [];
      for (const bad of [...wrongTypesFor(value), ...badIds]) {
        const refusal = await studio.refusal(who, name, { ...input, [field]: bad });
        expect([refusal?.reason, Object.keys(refusal?.fields ?? {})[0]?.split('.')[0]]).toEqual([
          'invalid',
          field,
        ]);
      }
    }

    expect(await studio.versions()).toEqual(before);
    expect(studio.mails).toEqual([]);
    expect(await studio.attempt(who, name, input)).toBe('ok');
  },
);
