import { useRef, useState } from 'react';

import { formatQrContent } from '../../domain/checkpointCode';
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

/** After "Scan next", the label that was just scanned is often still in front of the camera. */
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
  const cooldownRef = useRef({ qrContent: '', startMs: 0 });

  const getLocation = () => requestLocation().then(({ location }) => location);

  async function runScan(scanThunk: AppThunk<Promise<ScanResult>>): Promise<void> {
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
  }

  async function recordQrCode(qrContent: string): Promise<void> {
    const isCoolingDown =
      qrContent === cooldownRef.current.qrContent &&
      Math.abs(clock.getTimeMs() - cooldownRef.current.startMs) < SAME_CODE_COOLDOWN_MS;
    if (phaseRef.current === 'idle' && !isCoolingDown) {
      await runScan(scanQrCode(facilityId, qrContent, getLocation));
    }
  }

  async function recordManually(checkpoint: Checkpoint): Promise<void> {
    if (phaseRef.current !== 'saving') {
      await runScan(recordScan(checkpoint, 'manual', getLocation));
    }
  }

  function clearResult(): void {
    if (result && 'checkpoint' in result) {
      const qrContent = formatQrContent(result.checkpoint);
      cooldownRef.current = { qrContent, startMs: clock.getTimeMs() };
    }
    phaseRef.current = 'idle';
    setResult(null);
  }

  return { result, isBusy, recordQrCode, recordManually, clearResult };
}
