import { memo } from 'react';
import type { ClassRequest } from '../../../domain/model/requests';
import { ClaimOrPass } from '../../components/ClaimOrPass';
import { ClashRemark } from '../../components/ClashRemark';
import { ClassCard } from '../../components/ClassCard';

export const FeedCard = memo(function FeedCard({ request }: { request: ClassRequest }) {
  return (
    <ClassCard item={request} footer={<ClaimOrPass request={request} compact />}>
      <ClashRemark span={request} />
    </ClassCard>
  );
});
