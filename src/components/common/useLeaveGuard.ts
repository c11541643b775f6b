import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from './feedback';

export const DISCARD_CHANGES = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};

/** Asks before unsaved changes are left behind. Returns a way back that doesn't ask, for after a save. */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saved = useRef(false);

  const mayLeave = async () => saved.current || confirm(DISCARD_CHANGES);

  usePreventRemove(unsaved, ({ data }) => {
    void mayLeave().then((yes) => yes && navigation.dispatch(data.action));
  });

  return () => {
    saved.current = true;
    if (navigation.isFocused()) navigation.goBack();
  };
}
