import {existsSync, readdirSync, writeFileSync} from 'node:fs';
import {filesIn, found, text} from '../support/sources';

export const ALBUM = 'test-results/screens';

/** Both schemes at both widths, and text at twice its size. The languages are spread over them, so that they cost no further picture. */
export const LOOKS = [
  // Styles are made anew with the scheme, so this one stands between two of the other scheme.
  {scheme: 'dark', width: 360, language: 'es', textScale: 2},
  {scheme: 'light', width: 320, language: 'pt'},
  {scheme: 'dark', width: 320, language: 'es'},
  {scheme: 'dark', width: 390, language: 'en'},
  // A tour goes on in the last one.
  {scheme: 'light', width: 390, language: 'es'},
];

/** For staff screens, which people also work with at a desk. */
export const WIDE_LOOKS = [
  {scheme: 'dark', width: 1280, language: 'en'},
  {scheme: 'light', width: 1280, language: 'es'},
];

export const pictureOf = (shot, {scheme, width, language}) =>
  `${shot}.${scheme}-${width}-${language}.png`;

/** Each is `tour.Route.state`. */
const shots = () => [
  ...new Set(found(/^(.+)\.[^.\n]+\.png$/gm, readdirSync(ALBUM).join('\n'))),
];

export function uncapturedRoutes() {
  const navigators = filesIn('src/navigation', /\.tsx$/).map(text);
  const routes = found(/\.Screen\s+name="(\w+)"/g, navigators.join());
  const captured = ['Tabs', ...shots().map(shot => shot.split('.')[1])];
  return [...new Set(routes)].filter(route => !captured.includes(route));
}

/** One page with every picture. Returns how many states it shows. */
export function writeContactSheet() {
  const rows = shots().map(shot => {
    const pictures = [...WIDE_LOOKS, ...LOOKS]
      .map(look => pictureOf(shot, look))
      .filter(picture => existsSync(`${ALBUM}/${picture}`))
      .map(picture => `<img loading="lazy" src="${picture}">`);
    return `<h2>${shot}</h2>${pictures.reverse().join(' ')}`;
  });
  writeFileSync(
    `${ALBUM}/index.html`,
    `<!doctype html><meta charset="utf-8"><title>Amaina’s screens</title>
<style>body {font: 12px sans-serif; background: #dde2e9} img {vertical-align: top}</style>
${rows.join('\n')}`,
  );
  return rows.length;
}
