import escapeHtml from 'escape-html';
import { PRIVACY_SECTIONS } from '../../../domain/privacy';
import type { Server } from '../server';

const layout = (title: string, body: string) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title}</title>
<style>
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  main { max-width: 40rem; margin: 48px auto; padding: 0 16px }
  h2 { margin: 24px 0 4px; font-size: 18px }
  p { margin: 0 0 16px }
  #open { display: inline-block; padding: 12px 24px; border-radius: 8px; background: #4338ca; color: #fff; font-weight: 600; text-decoration: none }
</style>
<main><h1>${title}</h1>${body}</main>
</html>`;

const openPage = ({ appUrl }: Server) =>
  layout(
    'Understudy',
    `<p>Open this link on the phone that has Understudy.</p>
<a id="open" href="${escapeHtml(appUrl)}">Open Understudy</a>
<script>
  const link = document.getElementById('open');
  link.href = link.getAttribute('href') + location.hash.slice(1);
  location.replace(link.href);
</script>`,
  );

const privacyPage = ({ operatorEmail }: Server) =>
  layout(
    'Understudy and your privacy',
    [
      ...PRIVACY_SECTIONS,
      {
        heading: 'Contact',
        text: `For questions, or to have your account deleted without the app, write to ${operatorEmail} from the account’s address.`,
      },
    ]
      .map(({ heading, text }) => `<h2>${escapeHtml(heading)}</h2><p>${escapeHtml(text)}</p>`)
      .join('\n'),
  );

export function pageAt(server: Server, path: string) {
  if (path === '/open') return { status: 200, html: openPage(server) };
  if (path === '/privacy') return { status: 200, html: privacyPage(server) };
  return { status: 404, html: layout('Page not found', '<p>Check that the link is complete.</p>') };
}
