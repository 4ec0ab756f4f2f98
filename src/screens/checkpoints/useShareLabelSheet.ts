import type { Checkpoint } from '../../domain/types';
import { useFacility } from '../../hooks/useFacility';
import { useSharePdf } from '../../hooks/useSharePdf';
import { renderLabelSheet } from '../../services/reports/labelSheet';

/** Returns `shareLabelSheet`, which shares printable labels of the selected facility's checkpoints. */
export function useShareLabelSheet() {
  const facilityName = useFacility().name;
  const { sharePdf, isBusy, errorMessage } = useSharePdf();

  const shareLabelSheet = (checkpoints: readonly Checkpoint[]) =>
    sharePdf((context) => renderLabelSheet(context, facilityName, checkpoints));

  return { shareLabelSheet, isBusy, errorMessage };
}
