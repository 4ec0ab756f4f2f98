import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/DialogProvider';
import { useDevice } from '../../hooks/useEnvironment';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useAppStore } from '../../hooks/useStore';
import { downloadExport, writeExport, type ExportRequest } from '../../store/thunks/export';

type ExportStep = 'downloading' | 'writing';

export type ExportState =
  | { status: 'idle' }
  | { status: 'running'; step: ExportStep; fraction: number }
  | { status: 'empty'; isComplete: boolean }
  | { status: 'shared'; rowCount: number; unsyncedCount: number }
  | { status: 'failed'; message: string };

const IDLE: ExportState = { status: 'idle' };

/** Runs one export at a time: download, write, share. Leaving the screen cancels it. */
export function useExport() {
  const { t } = useTranslation('export');
  const store = useAppStore();
  const { shareSheet } = useDevice();
  const confirmAction = useConfirm();
  const getErrorMessage = useErrorMessage();
  const [state, setState] = useState(IDLE);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runSteps(request: ExportRequest, signal: AbortSignal): Promise<ExportState> {
    function startStep(step: ExportStep) {
      function onProgress(fraction: number): void {
        if (!signal.aborted) {
          setState({ status: 'running', step, fraction });
        }
      }
      onProgress(0);
      return { signal, onProgress };
    }

    const { isOnline } = store.getState().connection;
    const isComplete =
      isOnline && (await store.dispatch(downloadExport(request, startStep('downloading'))));
    if (signal.aborted) {
      return IDLE;
    }
    const { file, ...counts } = await store.dispatch(writeExport(request, startStep('writing')));
    if (signal.aborted) {
      return IDLE;
    }
    if (counts.rowCount === 0) {
      return { status: 'empty', isComplete };
    }
    // Offline, the screen's banner has already said that the file may lack records.
    if (isOnline && !isComplete && !(await confirmIncompleteFile())) {
      return IDLE;
    }
    await shareSheet.shareFile(file);
    return { status: 'shared', ...counts };
  }

  function confirmIncompleteFile(): Promise<boolean> {
    return confirmAction({
      title: t('incomplete.title'),
      message: t('incomplete.message'),
      confirmLabel: t('incomplete.confirm'),
    });
  }

  async function startExport(request: ExportRequest): Promise<void> {
    controllerRef.current?.abort();
    const controller = new AbortController();
    controllerRef.current = controller;
    const finalState = await runSteps(request, controller.signal).catch(
      (error: unknown): ExportState => ({ status: 'failed', message: getErrorMessage(error) }),
    );
    if (!controller.signal.aborted) {
      setState(finalState);
    }
  }

  /** Cancels a running export, and clears the result of a finished one. */
  function resetExport(): void {
    controllerRef.current?.abort();
    setState(IDLE);
  }

  return { state, startExport, resetExport };
}
