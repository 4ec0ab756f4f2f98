import { useTranslation } from 'react-i18next';

import { useFormat } from '../i18n/FormatProvider';
import type { ReportContext, ReportDocument } from '../services/reports/reportContext';
import { useAction } from './useAction';
import { useDevice } from './useEnvironment';

type RenderDocument = (context: ReportContext) => ReportDocument | Promise<ReportDocument>;

/** Returns `sharePdf`, which prints a document on the phone and opens the share sheet with it. */
export function useSharePdf() {
  const { t } = useTranslation(['reports', 'shifts']);
  const formatters = useFormat();
  const { clock, pdfRenderer, shareSheet } = useDevice();
  const { runAction, isBusy, errorMessage } = useAction();

  /** Resolves with false after a failure, which `errorMessage` then names. */
  function sharePdf(renderDocument: RenderDocument): Promise<boolean> {
    return runAction(async () => {
      const { source, fileName } = await renderDocument({
        t,
        formatters,
        nowMs: clock.getTimeMs(),
      });
      await shareSheet.shareFile(await pdfRenderer.renderPdf(source, fileName));
    });
  }

  return { sharePdf, isBusy, errorMessage };
}
