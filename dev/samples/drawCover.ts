export interface CoverStyle {
  pattern: keyof typeof PATTERNS;
  /** The top of the gradient, its bottom, and the pattern's color. */
  colors: [string, string, string];
}

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

const PATTERNS = {
  waves: repeatShape(
    7,
    (index) =>
      `<path d="M-5 ${24 + index * 12} q22 -17 50 0 t60 -4" stroke-width="${1 + index * 0.45}" opacity="${0.35 + index * 0.1}"/>`,
  ),
  rings: repeatShape(
    7,
    (index) =>
      `<circle cx="60" cy="66" r="${10 + index * 11}" stroke-width="${5.5 - index * 0.7}" opacity="${1 - index * 0.12}"/>`,
  ),
  mountains:
    '<g stroke="none"><circle cx="50" cy="52" r="22" fill="currentColor"/>' +
    '<path d="M0 74 22 53 40 68 62 46 100 78V100H0Z" fill="#1d1646" opacity=".92"/>' +
    '<path d="M0 87 30 70 55 84 78 73 100 86V100H0Z" fill="#0e0a24"/></g>',
};

/** Returns an album cover as SVG source. */
export function drawCover({ pattern, colors: [top, bottom, foreground] }: CoverStyle): string {
  return (
    '<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="0 0 100 100">' +
    `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${top}"/><stop offset=".85" stop-color="${bottom}"/></linearGradient>` +
    '<rect width="100" height="100" fill="url(#sky)"/>' +
    `<g color="${foreground}" fill="none" stroke="currentColor">${PATTERNS[pattern]}</g></svg>`
  );
}
