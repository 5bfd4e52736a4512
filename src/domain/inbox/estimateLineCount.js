// Upper bounds of glyph widths in em, for Roboto and common fallback fonts.
const GLYPH_WIDTHS = [
  { pattern: /[ fijlrtI.,:;!'’()]/, width: 0.33 },
  { pattern: /[mwMW@%æœÆŒжмфшщыюЖМФШЩЫЮ]/, width: 0.95 },
  { pattern: /[a-z\dà-ÿ/?"“”-]/, width: 0.57 },
  { pattern: /[!-\u06ff]/, width: 0.75 },
];
const MAX_GLYPH_WIDTH = 1.3;

const getGlyphWidth = character =>
  GLYPH_WIDTHS.find(({ pattern }) => pattern.test(character))?.width ??
  MAX_GLYPH_WIDTH;

/**
 * Returns an upper estimate of the lines that `text` occupies when it wraps at
 * `lineWidthEm`. A word longer than a line starts a line and then breaks.
 */
export function estimateLineCount(text, lineWidthEm) {
  let lineCount = 1;
  let lineWidth = 0;
  let wordWidth = 0;
  for (const character of text) {
    const width = getGlyphWidth(character);
    if (character === '\n') {
      lineCount += 1;
      lineWidth = 0;
      wordWidth = 0;
    } else if (character === ' ') {
      lineWidth += width;
      wordWidth = 0;
    } else if (lineWidth + width <= lineWidthEm) {
      lineWidth += width;
      wordWidth += width;
    } else {
      lineCount += 1;
      wordWidth = wordWidth < lineWidth ? wordWidth + width : width;
      lineWidth = wordWidth;
    }
  }
  return lineCount;
}
