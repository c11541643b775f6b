import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { ConfirmDialog, type Question } from './ConfirmDialog';
import { SetLayersContext, type Layer } from './Overlay';
import { OverlayHost } from './OverlayHost';
import { Toast, type Notice } from './Toast';

interface Controls {
  toast: (message: string, action?: Notice['action']) => void;
  confirm: (question: Question) => Promise<boolean>;
  clearToast: () => void;
}

const ControlsContext = createContext<Controls | null>(null);

function useControls() {
  const controls = useContext(ControlsContext);
  if (!controls) throw new Error('Toasts and dialogs need a FeedbackProvider above them.');
  return controls;
}

/** `toast('Passed', { label: 'Undo', onPress })` */
export const useToast = () => useControls().toast;

/** `if (await confirm({ title, message, confirmLabel })) …` */
export const useConfirm = () => useControls().confirm;

export function FeedbackProvider({ children }: { children: ReactNode }) {
  const [notice, setNotice] = useState<Notice>();
  // Kept as an element: rendered afresh at each change of layers, it would change them again.
  const [asking, setAsking] = useState<ReactNode>();
  const [layers, setLayers] = useState<Layer[]>([]);

  const controls = useMemo<Controls>(
    () => ({
      toast: (message, action) => setNotice({ message, action }),
      clearToast: () => setNotice(undefined),
      confirm: (question) =>
        new Promise((resolve) => {
          const onAnswer = (yes: boolean) => {
            setAsking(undefined);
            resolve(yes);
          };
          setAsking(<ConfirmDialog question={question} onAnswer={onAnswer} />);
        }),
    }),
    [],
  );

  const top = layers.at(-1);
  const toast = <Toast notice={notice} atTop={top !== undefined} onDone={controls.clearToast} />;
  return (
    <ControlsContext value={controls}>
      <SetLayersContext value={setLayers}>
        {children}
        {asking}
        {top ? <OverlayHost layers={layers} top={top} toast={toast} /> : toast}
      </SetLayersContext>
    </ControlsContext>
  );
}
