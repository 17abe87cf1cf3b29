import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import opentype from 'opentype.js';

const require = createRequire(import.meta.url);
const fonts = new Map();

function fontOf(family = 'Inter_400Regular') {
  const weight = /^Inter_(\w+)/.exec(family)?.[1] ?? '400Regular';
  const file = `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`;
  if (!fonts.has(weight))
    fonts.set(weight, opentype.parse(new Uint8Array(readFileSync(require.resolve(file))).buffer));
  return fonts.get(weight);
}

export const textOf = (node): string =>
  node.name === 'RCTRawText' ? node.props.text : node.children.map(textOf).join('');

/** Wraps text by the advance widths of the app's own font. It knows no kerning or shaping. */
export function setText(text: string, style, fontScale: number, room: number) {
  const { fontSize = 14, letterSpacing = 0, lineHeight = fontSize * 1.21, numberOfLines } = style;
  const scale =
    style.allowFontScaling === false
      ? 1
      : Math.min(fontScale, style.maxFontSizeMultiplier || Infinity);
  const font = fontOf(style.fontFamily);
  const em = (fontSize * scale) / font.unitsPerEm;
  const widthOf = (run: string) =>
    [...run].reduce(
      (sum, char) => sum + font.charToGlyph(char).advanceWidth * em + letterSpacing,
      0,
    );

  const shown = style.textTransform === 'uppercase' ? text.toUpperCase() : text;
  let [lines, widest, longestWord] = [0, 0, 0];
  for (const paragraph of shown.split('\n')) {
    let used = 0;
    lines++;
    for (const word of paragraph.split(/(?<=[ /–-])/)) {
      const width = widthOf(word.trimEnd());
      longestWord = Math.max(longestWord, width);
      if (used > 0 && used + width > room + 0.5) [lines, used] = [lines + 1, 0];
      if (width > room + 0.5) lines += Math.ceil(width / Math.max(room, fontSize)) - 1;
      widest = Math.max(widest, used + width);
      used += widthOf(word);
    }
  }
  const cut = numberOfLines > 0 && lines > numberOfLines;
  return {
    width: Math.min(room, cut ? Infinity : Math.ceil(widest)),
    height: (cut ? numberOfLines : lines) * lineHeight * scale,
    cut,
    breaksWord: longestWord > room + 1,
  };
}
