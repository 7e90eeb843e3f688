import type { ContentSvg } from 'pdfmake/interfaces.js';
import { toQR } from 'toqr';

/** Level M: the code is readable with 15 % of it damaged. */
const ERROR_CORRECTION_LEVEL = 0;
const QUIET_ZONE_MODULES = 4;

/** Path commands for one line through each run of dark modules. */
function drawModuleRow(modules: Uint8Array, rowIndex: number): string {
  const darkRuns = [...modules.join('').matchAll(/1+/g)];
  const y = QUIET_ZONE_MODULES + rowIndex + 0.5;
  return darkRuns.map((run) => `M${QUIET_ZONE_MODULES + run.index} ${y}h${run[0].length}`).join('');
}

/** One path. pdfmake's own `qr` keeps an object for each module, too many for a sheet of labels. */
export function drawQrCode(text: string, width: number): ContentSvg {
  const modules = toQR(text, ERROR_CORRECTION_LEVEL);
  const sideLength = Math.sqrt(modules.length);
  const rows = Array.from({ length: sideLength }, (_, rowIndex) =>
    drawModuleRow(modules.subarray(rowIndex * sideLength, (rowIndex + 1) * sideLength), rowIndex),
  );
  const size = sideLength + 2 * QUIET_ZONE_MODULES;
  const background = `<rect width="${size}" height="${size}" fill="white"/>`;
  const path = `<path d="${rows.join('')}" stroke="black" fill="none"/>`;
  return { svg: `<svg viewBox="0 0 ${size} ${size}">${background}${path}</svg>`, width };
}
