import { useNavigation } from '@react-navigation/native';
import type { ClassRequest, Cover } from '../../../domain/model/requests';
import {
  canReadHistory,
  type Viewer,
  whyNotCancel,
  whyNotEdit,
  whyNotMarkNoShow,
  whyNotReopen,
  whyNotSos,
  whyOver,
} from '../../../domain/requests/permissions';
import { endOf } from '../../../domain/time';
import { ClaimOrPass } from '../../components/ClaimOrPass';
import { ClashRemark } from '../../components/ClashRemark';
import { Button, Row } from '../../components/common';
import { BackOutButton, ConfirmButton, DoorButton } from '../../components/coverButtons';
import { CancelButton, NoShowButton, ReopenButton, SosButton } from '../../components/posterButtons';
import { Remark } from '../../components/Remark';
import { useNow, useOffline } from '../../store';

/** The buttons to pin under a request, or null when this person can do nothing with it. */
export function useRequestActions(
  request: ClassRequest | undefined,
  cover: Cover | undefined,
  viewer: Viewer,
) {
  const navigation = useNavigation();
  const now = useNow();
  const offline = useOffline();

  function buttonsOver(request: ClassRequest) {
    const over = whyOver(request, now);
    const mayRepeat =
      request.poster_id === viewer.user_id || (request.poster_left && canReadHistory(request, viewer));
    return [
      !whyNotCancel(request, viewer, now) && <CancelButton key="cancel" request={request} />,
      !whyNotEdit(request, viewer, now) && (
        <Button
          key="edit"
          grow
          label="Edit"
          onPress={() => navigation.navigate('RequestForm', { id: request.id })}
        />
      ),
      !whyNotSos(request, viewer, now) && !request.sos && <SosButton key="sos" request={request} />,
      !whyNotReopen(request, viewer, now) && <ReopenButton key="reopen" request={request} />,
      !whyNotMarkNoShow(request, viewer) && !request.no_show && (
        <NoShowButton key="no-show" request={request} />
      ),
      over && mayRepeat && (
        <Button
          key="again"
          grow
          kind="main"
          label="Post again"
          onPress={() => navigation.navigate('RequestForm', { copyOf: request.id })}
        />
      ),
    ].filter(Boolean);
  }

  const holding = cover?.status === 'claimed' && now < endOf(cover);
  const buttons = holding
    ? [
        <BackOutButton key="back-out" cover={cover} />,
        <DoorButton key="door" cover={cover} />,
        <ConfirmButton key="confirm" cover={cover} />,
      ]
    : request
      ? buttonsOver(request)
      : [];
  const onOffer =
    !holding && request?.status === 'open' && request.poster_id !== viewer.user_id && !whyOver(request, now);

  if (!onOffer && buttons.length === 0) return null;
  return (
    <>
      {onOffer && <ClashRemark span={request} />}
      {onOffer && <ClaimOrPass request={request} />}
      {offline && !onOffer && <Remark icon="offline" text="Connect to make changes" />}
      {buttons.length > 0 && <Row wrap>{buttons}</Row>}
    </>
  );
}
