export interface Files {
  /** Downloads a PDF and hands it to the phone's own viewer. */
  openPdf: (url: string, headers: Record<string, string>) => Promise<void>;
  /** Erases the copies that pickers, the camera and `openPdf` leave behind. */
  clear: () => Promise<void>;
}
