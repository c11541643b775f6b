import { switchboard } from '../browser/services';
import { SAMPLE_PEOPLE } from '../sample/people';
import { Log, when } from './parts';
import { usePolled } from './usePolled';

const nameOf = (userId: string) => SAMPLE_PEOPLE.find(({ id }) => id === userId)?.name ?? userId;

export function Pushes() {
  const pushes = usePolled(switchboard.pushes.list) ?? [];
  return (
    <Log title="Pushes sent" empty="None yet. Each alert handed to the push gateway is listed here.">
      {pushes.toReversed().map(({ id, userId, payload, priority, at }) => (
        <li key={id}>
          <span className={`panel-priority ${priority}`}>{priority}</span>
          {payload.title}
          <small>{payload.body}</small>
          <small>
            To {nameOf(userId)} · {when(at)}
          </small>
        </li>
      ))}
    </Log>
  );
}
