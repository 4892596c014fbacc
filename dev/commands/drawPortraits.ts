// Redraws dev/samples/portraits: node --import tsx dev/commands/drawPortraits.ts
import {chromium} from '@playwright/test';
import {ROSTER, portraitFileOf} from '../samples/roster';
import {findChromium} from '../stack/prerequisites';

const PIXELS = 256;
const GROUNDS = [
  '#FBE8CF',
  '#D8EFF3',
  '#E4E0F8',
  '#DCF0DC',
  '#F9DFE9',
  '#FBEFC9',
];
const SKINS = [
  '#D9A074',
  '#EDC09B',
  '#C98D62',
  '#8D5A3B',
  '#E2AE85',
  '#B87850',
  '#F3CFB1',
];
const HAIRS = [
  '#3A2A25',
  '#5B3A26',
  '#A8A5A2',
  '#221B1A',
  '#2E2220',
  '#45342C',
  '#7A4426',
  '#96683A',
  '#6E6A68',
];
const SHIRTS = ['#007B8E', '#3D5A80', '#B5654A', '#5B7F5B', '#7A5C99'];

const SIDE_PARTING =
  'M31 46C28 24 42 19 52 20C66 21 72 32 69 46C66 39 63 35 57 31C50 37 39 38 31 46Z';
const MIDDLE_PARTING =
  'M31 48C27 26 40 20 50 20S73 26 69 48C63 42 54 37 50 30C46 37 37 42 31 48Z';
const CROP =
  'M31 45C27 25 39 19 50 19S73 25 69 45C67 39 66 35 63 32C55 35 44 35 37 32C34 35 33 39 31 45Z';
const BEARD =
  'M32 49C32 65 42 72 50 72S68 65 68 49C66 57 62 56 59 57C60 66 40 66 41 57C38 56 34 57 32 49Z';

/** Each is the hair behind the head, and then the hair over it. */
const LONG_STYLES = [
  ['M27 76V44C27 14 73 14 73 44V76Z', SIDE_PARTING],
  [
    'M30 70C14 62 18 48 22 42C18 10 82 10 78 42C82 48 86 62 70 70Z',
    MIDDLE_PARTING,
  ],
  ['M32 66Q26 66 27 44C27 14 73 14 73 44Q74 66 68 66Z', SIDE_PARTING],
  ['M40 18A10 9 0 1 1 60 18A10 9 0 1 1 40 18Z', MIDDLE_PARTING],
  [
    'M24 80C28 66 26 56 27 44C27 14 73 14 73 44C74 56 72 66 76 80Z',
    MIDDLE_PARTING,
  ],
];
const SHORT_STYLES = [
  ['', SIDE_PARTING],
  ['', CROP],
  ['', SIDE_PARTING + BEARD],
  ['', CROP + BEARD],
  ['', CROP],
];

function portrait(index: number, styles: string[][]): string {
  const oneOf = <Value>(values: Value[]) => values[index % values.length]!;
  const [behind, over] = oneOf(styles);
  const [skin, hair] = [oneOf(SKINS), oneOf(HAIRS)];

  return `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0; background: ${oneOf(GROUNDS)}">
    <path d="${behind}" fill="${hair}"/>
    <path d="M14 101C14 82 32 76 50 76S86 82 86 101Z" fill="${oneOf(SHIRTS)}"/>
    <path d="M43 62H57V77C55 84 45 84 43 77Z" fill="${skin}" style="filter: brightness(0.9)"/>
    <g fill="${skin}">
      <circle cx="32" cy="49" r="3.5"/><circle cx="68" cy="49" r="3.5"/>
      <ellipse cx="50" cy="47" rx="18" ry="22"/>
    </g>
    <path d="${over}" fill="${hair}"/>
    <g fill="#2A1E1B"><circle cx="43" cy="48" r="1.7"/><circle cx="57" cy="48" r="1.7"/></g>
    <g fill="none" stroke-linecap="round" stroke-width="1.4">
      <path d="M39.5 43.5Q43 41.5 46 43M54 43Q57 41.5 60.5 43.5" stroke="${hair}"/>
      <path d="M48.5 54Q50 55.2 51.5 54" stroke="#0003"/>
      <path d="M45 58.5Q50 63 55 58.5" stroke="#6E3028"/>
    </g>
  </svg>`;
}

async function draw() {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--host-resolver-rules=MAP * ~NOTFOUND'],
  });
  const page = await browser.newPage({
    viewport: {width: PIXELS, height: PIXELS},
  });
  for (const [index, therapist] of ROSTER.entries()) {
    const isWoman = therapist.listing?.gender === 'female';
    await page.setContent(
      portrait(index, isWoman ? LONG_STYLES : SHORT_STYLES),
    );
    await page.screenshot({path: portraitFileOf(therapist), quality: 80});
  }
  await browser.close();
}

draw();
