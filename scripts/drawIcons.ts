import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Amaina/Images.xcassets';
const LAUNCHER = {mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192};

const square = readFileSync('src/assets/icon.svg', 'utf8');
const rounded = (radius: string) => square.replace('rx="0"', `rx="${radius}"`);
const wavesAlone = square.replace(/<rect.*/, '');

const draw = (svg: string, pixels: number, file: string) =>
  execFileSync('rsvg-convert', [`--width=${pixels}`, `--output=${file}`], {
    input: svg,
  });

// Only Android 7 shows these. Later versions draw the vectors in res/drawable.
for (const [density, pixels] of Object.entries(LAUNCHER)) {
  const folder = `${ANDROID}/mipmap-${density}`;
  draw(rounded('20%'), pixels, `${folder}/ic_launcher.png`);
  draw(rounded('50%'), pixels, `${folder}/ic_launcher_round.png`);
}

const {images}: {images: {filename: string}[]} = JSON.parse(
  readFileSync(`${IOS}/AppIcon.appiconset/Contents.json`, 'utf8'),
);
for (const {filename} of images) {
  draw(square, parseInt(filename, 10), `${IOS}/AppIcon.appiconset/${filename}`);
}

for (const pixels of [144, 288, 432]) {
  draw(wavesAlone, pixels, `${IOS}/Waves.imageset/${pixels}.png`);
}
