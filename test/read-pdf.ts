import { execFileSync } from 'node:child_process';

export interface PdfContents {
  /** The text in drawing order, with each run of whitespace, including line breaks, replaced by one space. */
  readonly text: string;
  readonly pageCount: number;
  /** The size of the first page, rounded to whole points. */
  readonly pageWidthPoints: number;
  readonly pageHeightPoints: number;
}

function parseInfoNumber(info: string, pattern: RegExp): number {
  const match = pattern.exec(info);
  if (!match) throw new Error(`pdfinfo output does not match ${pattern.source}: ${info}`);
  return Math.round(Number(match[1]));
}

/** Requires poppler's `pdftotext` and `pdfinfo` on PATH. */
export function readPdf(bytes: Uint8Array): PdfContents {
  const text = execFileSync('pdftotext', ['-raw', '-', '-'], { input: bytes, encoding: 'utf8', maxBuffer: Infinity });
  const info = execFileSync('pdfinfo', ['-'], { input: bytes, encoding: 'utf8' });
  return {
    text: text.replace(/\s+/g, ' ').trim(),
    pageCount: parseInfoNumber(info, /^Pages:\s+(\d+)/m),
    pageWidthPoints: parseInfoNumber(info, /^Page size:\s+([\d.]+) x/m),
    pageHeightPoints: parseInfoNumber(info, /^Page size:\s+[\d.]+ x ([\d.]+)/m),
  };
}

/** Returns the size in pixels of each embedded image. Requires poppler's `pdfimages` on PATH. */
export function listPdfImageSizes(bytes: Uint8Array): { width: number; height: number }[] {
  const table = execFileSync('pdfimages', ['-list', '-'], { input: bytes, encoding: 'utf8' });
  return [...table.matchAll(/ image +(\d+) +(\d+)/g)].map(([, width, height]) => ({
    width: Number(width),
    height: Number(height),
  }));
}
