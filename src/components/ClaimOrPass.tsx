import { useNavigation } from '@react-navigation/native';
import { REFUSALS } from '../../domain/refusals';
import { isFinalClaim } from '../../domain/requests/permissions';
import { useServices } from '../services';
import {
  selectIsPassed,
  selectNow,
  selectWhyNotClaim,
  useAction,
  useAppSelector,
  useOffline,
} from '../store';
import { ActionButton } from './ActionButton';
import { type Question, Row, useToast } from './common';
import type { RequestButtonProps } from './posterButtons';
import { Remark } from './Remark';

export const CONNECT_TO_CLAIM = 'Connect to claim';

export const FINAL_CLAIM: Question = {
  title: 'Sure you can make it?',
  message: 'A class that starts within 4 hours cannot be released once you claim it.',
  confirmLabel: 'Claim',
};

function ClaimButton({ request, compact, disabled }: RequestButtonProps & { disabled: boolean }) {
  const navigation = useNavigation();
  const toast = useToast();
  const { haptics } = useServices().device;
  const final = useAppSelector((state) => isFinalClaim(request, selectNow(state)));
  const { id, revision } = request;

  function celebrate() {
    haptics.success();
    toast('The class is yours', { label: 'Handoff', onPress: () => navigation.navigate('Door', { id }) });
  }

  return (
    <ActionButton
      label="Claim"
      kind="main"
      compact={compact}
      disabled={disabled}
      action="claimRequest"
      input={{ request_id: id, revision }}
      question={final ? FINAL_CLAIM : undefined}
      onDone={celebrate}
    />
  );
}

function PassButton({ request, compact }: RequestButtonProps) {
  const toast = useToast();
  const unpass = useAction('unpass');
  const passed = useAppSelector((state) => selectIsPassed(state, request));

  async function undo() {
    const outcome = await unpass.run(request);
    if (!outcome.ok) toast(outcome.message);
  }

  return passed ? (
    <ActionButton label="Unpass" compact={compact} action="unpass" input={request} done="Back in your Feed" />
  ) : (
    <ActionButton
      label="Pass"
      compact={compact}
      action="pass"
      input={request}
      onDone={() => toast('Passed. Nobody is told.', { label: 'Undo', onPress: () => void undo() })}
    />
  );
}

/** What a colleague can do with an open request. */
export function ClaimOrPass(props: RequestButtonProps) {
  const refusal = useAppSelector((state) => selectWhyNotClaim(state, props.request));
  const offline = useOffline();
  return (
    <>
      {refusal && <Remark icon="warning" tone="attention" text={REFUSALS[refusal]} />}
      {offline && <Remark icon="offline" text={CONNECT_TO_CLAIM} />}
      <Row>
        {refusal !== 'not_qualified' && <PassButton {...props} />}
        <ClaimButton {...props} disabled={refusal !== null} />
      </Row>
    </>
  );
}
