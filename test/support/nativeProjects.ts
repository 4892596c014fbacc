import {XMLValidator} from 'fast-xml-parser';
import {readFileSync} from 'node:fs';
import {lightTheme} from '../../src/context/theme';
import {filesIn, text} from './sources';

export const FONTS = Object.values(lightTheme.fonts)
  .map(font => `${font}.otf`)
  .sort();

export const adapters = filesIn('src/native', /\.tsx?$/)
  .map(text)
  .join();

export const malformedXmlIn = folder =>
  filesIn(folder, /\.(xml|plist|xcprivacy|storyboard|xcscheme)$/).filter(
    file => XMLValidator.validate(text(file)) !== true,
  );

export function png(path) {
  const bytes = readFileSync(path);
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    opaque: bytes[25] === 2,
  };
}
