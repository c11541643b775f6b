import { linkTo } from '../pages/links';
import type { Server } from '../server';
import type { PushGateway } from './push';

/** Delivers alerts by mail, which reaches a closed app with no push vendor. */
export const mailPushGateway = ({
  auth,
  mail,
  pagesUrl,
}: Pick<Server, 'auth' | 'mail' | 'pagesUrl'>): PushGateway => ({
  async send(userId, { title, body, link, by_mail }) {
    const email = by_mail && (await auth.getUser(userId)).email;
    if (!email) return;
    const paragraphs = [
      body,
      `Open in Understudy: ${linkTo(pagesUrl, link)}`,
      `To stop emails like this, open Settings, then Alerts: ${linkTo(pagesUrl, 'settings/alerts')}\n` +
        'An SOS or a change to a class you hold always comes, until you leave the group.',
    ];
    await mail.send(email, title, paragraphs.join('\n\n'));
  },
});
