import { switchboard } from '../browser/services';
import { Log, when } from './parts';
import { usePolled } from './usePolled';

const withLinks = (text: string) =>
  text.split(/(https?:\/\/\S+)/).map((part, index) =>
    index % 2 ? (
      <a key={index} href={part}>
        {part}
      </a>
    ) : (
      part
    ),
  );

export function Mails() {
  const mails = usePolled(switchboard.mails.list) ?? [];
  return (
    <Log title="Mail sent" empty="None yet. Codes, invites and alerts arrive here.">
      {mails.toReversed().map(({ id, to, subject, body, at }) => (
        <li key={id}>
          <details>
            <summary>
              {subject}
              <small>
                {to} · {when(at)}
              </small>
            </summary>
            <p>{withLinks(body)}</p>
          </details>
        </li>
      ))}
    </Log>
  );
}
