import type { TFunction } from 'i18next';

import type { Formatters } from '../../i18n/createFormatters';

/** What every template needs besides its data. */
export interface ReportContext {
  t: TFunction<['reports', 'shifts']>;
  formatters: Formatters;
  nowMs: number;
}

export interface ReportDocument {
  fileName: string;
  /** A self-contained HTML page. */
  source: string;
}
