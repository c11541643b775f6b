import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { describe } from 'vitest';
import { LOOPBACK } from '../../dev/addresses';
import { mailPushGateway } from '../../functions/src/gateways/mailPush';
import { smtpGateway } from '../../functions/src/gateways/smtp';
import { addressOf, DAY, ELIGIBLE, HOUR, MINUTE, test as base } from './support/studio';

const refusal = (responseCode: number) => Object.assign(new Error('Refused'), { responseCode });

/** Hands the studio the production gateways, on a real SMTP server whose `fault` a test can set. */
const test = base.extend({
  async smtp({ studio }, use) {
    const smtp = {
      fault: null,
      received: [],
      tries: [],
      recipients: () => smtp.received.flatMap(({ to }) => to).sort(),
    };
    const server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo({ address }, _session, done) {
        smtp.tries.push(address);
        if (smtp.fault !== 'slow')
          done(typeof smtp.fault === 'number' && address === addressOf('rival') ? refusal(smtp.fault) : null);
      },
      async onData(stream, { envelope }, done) {
        smtp.received.push({
          to: envelope.rcptTo.map(({ address }) => address),
          message: await text(stream),
        });
        done();
      },
    });
    const listener = server.listen(0, LOOPBACK);
    await once(listener, 'listening');
    listener.on('connection', (socket) => smtp.fault === 'down' && socket.resetAndDestroy());

    const mail = smtpGateway({
      url: `smtp://${LOOPBACK}:${listener.address().port}`,
      from: 'Understudy <hello@example.test>',
    });
    Object.assign(studio.server, { mail, push: mailPushGateway({ ...studio.server, mail }) });
    await use(smtp);
    mail.close();
    await new Promise((closed) => server.close(closed));
  },
});

describe.concurrent('over SMTP', () => {
  test('what people type stays text, in the headers and the body', async ({ studio, smtp, expect }) => {
    await studio.setProfile('poster', { display_name: 'Paula\r\nBcc: spy@example.test' });
    await studio.post({ sos: true, title: '<b>Flow</b>' });
    await studio.advance();
    expect(smtp.recipients()).toEqual(ELIGIBLE.map(addressOf));
    const [{ message }] = smtp.received;
    expect(message).toMatch(
      /^Subject: SOS: Paula Bcc.*^Content-Type: text\/plain.*<b>Flow<\/b> at Harbor Studio/ms,
    );
    expect(message).not.toMatch(/^Bcc:/m);
  });

  test.for(['down', 'slow'])(
    'a server that is %s delays alerts and loses none, and a code says that it failed',
    async (fault, { studio, smtp, expect }) => {
      smtp.fault = fault;
      await studio.post({ ahead: 5 * DAY });
      const sendCode = () => studio.attempt(null, 'sendCode', { email: addressOf('sub') });
      expect(await Promise.all([studio.news(), sendCode()])).toEqual([
        { new_request: ELIGIBLE },
        'mail_failed',
      ]);
      expect(smtp.received).toEqual([]);

      smtp.fault = null;
      for (const wait of [MINUTE, HOUR]) await studio.advance(wait);
      expect(smtp.recipients()).toEqual(ELIGIBLE.map(addressOf));
      expect(await sendCode()).toBe('ok');
    },
  );

  test.for([
    [550, 'for good', ['admin', 'owner', 'sub'], 4],
    [451, 'for now', ELIGIBLE, 5],
  ])(
    'an address refused with %i, %s, holds up nobody else',
    async ([code, , reached, tries], { studio, smtp, expect }) => {
      smtp.fault = code;
      await studio.post({ ahead: 5 * DAY });
      expect(await studio.news()).toEqual({ new_request: ELIGIBLE });
      expect(smtp.received).toHaveLength(3);

      smtp.fault = null;
      await studio.advance(MINUTE);
      expect([smtp.recipients(), smtp.tries.length, await studio.all('events')]).toEqual([
        reached.map(addressOf),
        tries,
        [],
      ]);
    },
  );
});
