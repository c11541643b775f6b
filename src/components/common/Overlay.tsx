import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';

export interface Layer {
  id: string;
  label: string;
  placement: 'bottom' | 'center';
  onClose: () => void;
  children: ReactNode;
}

export const SetLayersContext = createContext<Dispatch<SetStateAction<Layer[]>>>(() => {
  throw new Error('Sheets and dialogs need a FeedbackProvider above them.');
});

/** Shows its children in the `OverlayHost` while it is mounted. */
export function Overlay(props: Omit<Layer, 'id'>) {
  const id = useId();
  const setLayers = useContext(SetLayersContext);
  useLayoutEffect(() => {
    const layer = { id, ...props };
    setLayers((layers) =>
      layers.some((other) => other.id === id)
        ? layers.map((other) => (other.id === id ? layer : other))
        : [...layers, layer],
    );
  }, [id, props, setLayers]);
  useLayoutEffect(
    () => () => setLayers((layers) => layers.filter((other) => other.id !== id)),
    [id, setLayers],
  );
  return null;
}
