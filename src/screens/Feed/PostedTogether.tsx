import { useState } from 'react';
import { groupBy } from '../../../domain/lists';
import type { ClassRequest } from '../../../domain/model/requests';
import { countClasses } from '../../../domain/text';
import { Card, LinkRow } from '../../components/common';
import { bySoonest } from '../../store';
import { ClaimSeveralSheet } from './ClaimSeveralSheet';

const MOST_SHOWN = 2;

/** Offers the classes of one post, such as a colleague's holiday, to be claimed in one go. */
export function PostedTogether({ requests }: { requests: readonly ClassRequest[] }) {
  const [chosen, choose] = useState<ClassRequest[]>();
  const posts = [...groupBy(requests, ({ poster_id, created_at }) => `${poster_id}/${created_at}`)]
    .filter(([, post]) => post.length > 1)
    .slice(0, MOST_SHOWN);
  return (
    <>
      {posts.length > 0 && (
        <Card rows>
          {posts.map(([key, post]) => (
            <LinkRow
              key={key}
              icon="away"
              label={`${post[0].poster_name} posted ${countClasses(post.length)}`}
              detail="Claim some or all at once"
              onPress={() => choose([...post].sort(bySoonest))}
            />
          ))}
        </Card>
      )}
      {chosen && <ClaimSeveralSheet requests={chosen} onClose={() => choose(undefined)} />}
    </>
  );
}
