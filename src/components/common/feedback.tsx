import { createContext, useContext, useId, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { ConfirmDialog, type Question } from './ConfirmDialog';
import { Toast, type Notice } from './Toast';

interface Controls {
  toast: (message: string, action?: Notice['action']) => void;
  confirm: (question: Question) => Promise<boolean>;
  clearToast: () => void;
  addOutlet: (id: string) => () => void;
}

interface Showing {
  notice?: Notice;
  asking?: { question: Question; onAnswer: (yes: boolean) => void };
  outlet?: string;
}

const ControlsContext = createContext<Controls | null>(null);
const ShowingContext = createContext<Showing>({});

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
  const [asking, setAsking] = useState<Showing['asking']>();
  const [outlets, setOutlets] = useState<string[]>([]);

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
          setAsking({ question, onAnswer });
        }),
      addOutlet: (id) => {
        setOutlets((ids) => [...ids, id]);
        return () => setOutlets((ids) => ids.filter((other) => other !== id));
      },
    }),
    [],
  );

  return (
    <ControlsContext value={controls}>
      <ShowingContext value={{ notice, asking, outlet: outlets.at(-1) }}>
        {children}
        <FeedbackOutlet />
      </ShowingContext>
    </ControlsContext>
  );
}

/** Only the newest outlet draws. An open sheet has its own, since iOS shows nothing else above a modal. */
export function FeedbackOutlet({ overSheet }: { overSheet?: boolean }) {
  const id = useId();
  const { addOutlet, clearToast } = useControls();
  const { notice, asking, outlet } = useContext(ShowingContext);
  useLayoutEffect(() => addOutlet(id), [addOutlet, id]);
  if (outlet !== id) return null;
  return (
    <>
      <Toast notice={notice} atTop={overSheet} onDone={clearToast} />
      {asking && <ConfirmDialog {...asking} />}
    </>
  );
}
