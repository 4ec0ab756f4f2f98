import { useRef, useState } from 'react';

import { SECOND_MS } from '../../domain/time';
import type { Checkpoint } from '../../domain/types';
import { useDevice } from '../../hooks/useEnvironment';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFacility } from '../../hooks/useFacility';
import { useLocationRequest } from '../../hooks/useLocation';
import { useRecordingGuard } from '../../hooks/useRecordingGuard';
import { useAppDispatch } from '../../hooks/useStore';
import type { AppThunk } from '../../store/store';
import { recordScan, scanQrCode, type ScanResult } from '../../store/thunks/patrol';

/** After "Scan next", the label that was just recorded is often still in front of the camera. */
const SAME_CODE_COOLDOWN_MS = 4 * SECOND_MS;

export type ScanAttemptResult = ScanResult | { status: 'failed'; message?: string };

/** Records a scanned or picked checkpoint, one at a time, and holds the result until cleared. */
export function useScanRecorder() {
  const { clock, system } = useDevice();
  const dispatch = useAppDispatch();
  const facilityId = useFacility().id;
  const checkCanRecord = useRecordingGuard();
  const requestLocation = useLocationRequest();
  const getErrorMessage = useErrorMessage();
  const [result, setResult] = useState<ScanAttemptResult | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  // Refs, because further frames and taps arrive before the state has rendered.
  const phaseRef = useRef<'idle' | 'saving' | 'finished'>('idle');
  const lastRecordedRef = useRef({ qrContent: '', timeMs: 0 });

  const getLocation = () => requestLocation().then(({ location }) => location);

  async function runScan(scanThunk: AppThunk<Promise<ScanResult>>): Promise<ScanAttemptResult> {
    phaseRef.current = 'saving';
    setIsBusy(true);
    const nextResult: ScanAttemptResult = checkCanRecord()
      ? await dispatch(scanThunk).catch((error: unknown) => ({
          status: 'failed' as const,
          message: getErrorMessage(error),
        }))
      : { status: 'failed' };
    if (nextResult.status === 'recorded') {
      system.vibrateBriefly();
    }
    phaseRef.current = 'finished';
    setIsBusy(false);
    setResult(nextResult);
    return nextResult;
  }

  async function recordQrCode(qrContent: string): Promise<void> {
    const timeMs = clock.getTimeMs();
    const isCoolingDown =
      qrContent === lastRecordedRef.current.qrContent &&
      Math.abs(timeMs - lastRecordedRef.current.timeMs) < SAME_CODE_COOLDOWN_MS;
    if (phaseRef.current === 'idle' && !isCoolingDown) {
      const { status } = await runScan(scanQrCode(facilityId, qrContent, getLocation));
      if (status === 'recorded') {
        lastRecordedRef.current = { qrContent, timeMs };
      }
    }
  }

  async function recordManually(checkpoint: Checkpoint): Promise<void> {
    if (phaseRef.current !== 'saving') {
      await runScan(recordScan(checkpoint, 'manual', getLocation));
    }
  }

  function clearResult(): void {
    phaseRef.current = 'idle';
    setResult(null);
  }

  return { result, isBusy, recordQrCode, recordManually, clearResult };
}
