import { isUtf8 } from 'node:buffer';
import iconv from 'iconv-lite';

/** One file handed to the import. */
export interface ImportSource {
  /** Without its folder. */
  name: string;
  bytes: Uint8Array;
  /** A file that this one names, or null if there is none. */
  readBeside(name: string): Promise<Uint8Array | null>;
}

export const WORKBOOK = /\.xlsx?$/i;

/** Excel's three ways of saving text: "Unicode Text", "CSV UTF-8" and plain "CSV". */
export const textOf = (bytes: Uint8Array) =>
  iconv
    .decode(
      Buffer.from(bytes),
      bytes.subarray(0, 16).includes(0) ? 'utf-16' : isUtf8(bytes) ? 'utf-8' : 'windows-1252',
    )
    .normalize()
    .replace(/\r\n?/g, '\n');
