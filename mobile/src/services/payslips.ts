import type { ComponentType } from 'react';

/** Small secrets in the platform's keystore. They never leave this phone. */
export interface Keystore {
  get(name: string): Promise<string | null>;
  set(name: string, secret: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface PdfViewProps {
  /** The address of one of the app's private files. */
  uri: string;
  onError(): void;
}

export interface PayslipServices {
  keystore: Keystore;
  /** Fetches a file into memory, checking the server's certificate. It rejects only when no answer came. */
  download(url: string): Promise<{ status: number; bytes: Uint8Array }>;
  PdfView: ComponentType<PdfViewProps>;
}
