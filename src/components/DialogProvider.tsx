import { createContext, useCallback, useContext, useRef, useState, type ReactNode } from 'react';
import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';

type ConfirmAction = (options: ConfirmOptions) => Promise<boolean>;

const DialogContext = createContext<ConfirmAction | null>(null);

export function DialogProvider({ children }: { children: ReactNode }) {
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const resolveRef = useRef<((isConfirmed: boolean) => void) | null>(null);

  const confirmAction = useCallback<ConfirmAction>((nextOptions) => {
    resolveRef.current?.(false);
    setOptions(nextOptions);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  function closeDialog(isConfirmed: boolean) {
    setOptions(null);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <DialogContext value={confirmAction}>
      {children}
      {options && <ConfirmDialog {...options} onResult={closeDialog} />}
    </DialogContext>
  );
}

/**
 * Returns `confirmAction`, which resolves to true only when the user confirms. A request that a
 * later one replaces, as after a double tap, resolves to false.
 */
export function useConfirm(): ConfirmAction {
  const confirmAction = useContext(DialogContext);
  if (!confirmAction) throw new Error('useConfirm requires a DialogProvider ancestor');
  return confirmAction;
}
