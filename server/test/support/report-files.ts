import Papa from 'papaparse';
import { extractLinks, extractText } from 'unpdf';

/** One object per row, keyed by the header. */
export function parseCsv(file: Uint8Array) {
  return Papa.parse(new TextDecoder().decode(file), { header: true }).data;
}

/** The text of all pages, with each run of white space as one space. */
export async function readPdfText(file: Uint8Array) {
  const { text } = await extractText(new Uint8Array(file), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}

export async function readFirstPdfLink(file: Uint8Array) {
  const { links } = await extractLinks(new Uint8Array(file));
  return new URL(links.flat()[0]);
}
