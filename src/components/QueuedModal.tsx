import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Modal, type ModalProps } from 'react-native';

interface ModalQueue {
  shownId: string | undefined;
  setIds: Dispatch<SetStateAction<string[]>>;
}

const ModalQueueContext = createContext<ModalQueue | null>(null);

export function ModalQueueProvider({ children }: { children: ReactNode }) {
  const [[shownId], setIds] = useState<string[]>([]);
  const queue = useMemo(() => ({ shownId, setIds }), [shownId]);
  return <ModalQueueContext value={queue}>{children}</ModalQueueContext>;
}

/**
 * A `Modal` that shows while mounted, once every earlier one has unmounted. iOS refuses to present
 * a second modal beside the first, and React Native never tries again. Do not nest one in another.
 */
export function QueuedModal(props: ModalProps) {
  const queue = useContext(ModalQueueContext);
  if (!queue) throw new Error('QueuedModal requires a ModalQueueProvider ancestor');
  const { shownId, setIds } = queue;
  const id = useId();

  useEffect(() => {
    setIds((ids) => [...ids, id]);
    return () => setIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setIds]);

  if (id !== shownId) return null;
  // Under an opaque modal, iOS removes the screens and their camera view from the window.
  return <Modal transparent statusBarTranslucent navigationBarTranslucent {...props} />;
}
