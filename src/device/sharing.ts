export interface SharedFile {
  /** A file in the cache directory. */
  uri: string;
  fileName: string;
  mimeType: string;
}

/** The system share sheet. Dismissing the sheet is no error. */
export interface ShareSheet {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface PdfRenderer {
  /** Prints self-contained `html` on A4 pages, offline. `fileName` ends in `.pdf`. */
  renderPdf(html: string, fileName: string): Promise<SharedFile>;
}
