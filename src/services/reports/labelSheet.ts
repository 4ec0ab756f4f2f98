import { formatQrContent } from '../../domain/checkpointCode';
import { countCodePoints } from '../../domain/text';
import type { Checkpoint } from '../../domain/types';
import { lightTheme } from '../../styles/theme';
import { createQrPath } from '../qrCode';
import { html, renderUserText } from './html';
import { renderGrid, renderPage } from './page';
import type { ReportContext, ReportDocument } from './reportContext';

const COLUMN_COUNT = 3;
/** A longer name is set in smaller type, so that its label keeps about the same size. */
const MAX_SHORT_NAME_LENGTH = 40;

const { colors } = lightTheme;

const STYLE = html`<style>
  .row {
    margin-bottom: -0.5pt;
  }
  .label {
    padding: 3mm 4mm;
    border: 0.5pt dashed ${colors.textSecondary};
    text-align: center;
  }
  .label svg {
    display: block;
    width: 70%;
    margin: 0 auto;
  }
  .facility {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
    font-size: 8pt;
    font-weight: 600;
    color: ${colors.primaryDark};
  }
  .facility bdi {
    white-space: nowrap;
  }
  .name {
    font-size: 12pt;
    font-weight: 700;
    line-height: 1.2;
  }
  .name.long {
    font-size: 8pt;
  }
</style>`;

function renderLabel({ t }: ReportContext, facilityName: string, checkpoint: Checkpoint) {
  const { path, size } = createQrPath(formatQrContent(checkpoint));
  const isLong = countCodePoints(checkpoint.name) > MAX_SHORT_NAME_LENGTH;
  return html`<div class="label">
    <p class="facility">${renderUserText(facilityName)}</p>
    <svg viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges"><path d="${path}" /></svg>
    <p class="name ${isLong && 'long'}">${renderUserText(checkpoint.name)}</p>
    <p class="muted small">${t('labels.instruction')}</p>
  </div>`;
}

/** Renders one label for each checkpoint, in the given order, between cutting lines. */
export function renderLabelSheet(
  context: ReportContext,
  facilityName: string,
  checkpoints: readonly Checkpoint[],
): ReportDocument {
  const labels = checkpoints.map((checkpoint) => renderLabel(context, facilityName, checkpoint));
  const body = renderGrid(labels, COLUMN_COUNT);
  return {
    fileName: context.t('labels.fileName'),
    source: renderPage(context, { title: context.t('labels.title'), style: STYLE, body }),
  };
}
