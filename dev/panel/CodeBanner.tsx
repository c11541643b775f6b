import { LIMITS } from '../../domain/limits';
import { MINUTE } from '../../domain/time';
import { clock, switchboard } from '../browser/services';
import { codeIn } from '../switchboard/client';
import { usePolled } from './usePolled';

/** The newest live code for the address that the app names, while the app is asking for one. */
async function wantedCode() {
  const app = document.querySelector<HTMLElement>('.phone-screen');
  if (!app?.querySelector('input[autocomplete="one-time-code"]')?.checkVisibility()) return undefined;
  const named = app.innerText.match(/\S+@\S*\w/g);
  const mail = (await switchboard.mails.list(named?.at(-1) ?? 'nobody')).findLast(codeIn);
  return mail && clock.now() - mail.at < LIMITS.codeMinutes * MINUTE ? codeIn(mail) : undefined;
}

export function CodeBanner() {
  const code = usePolled(wantedCode);
  if (!code) return null;
  return (
    <div className="panel-banner" role="status">
      No mail leaves this computer. Your code is <strong>{code}</strong>
    </div>
  );
}
