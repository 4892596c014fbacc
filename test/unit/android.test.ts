import {XMLParser} from 'fast-xml-parser';
import {readdirSync} from 'node:fs';
import {name} from '../../app.json';
import {darkTheme, lightTheme} from '../../src/context/theme';
import {FONTS, adapters, malformedXmlIn, png} from '../support/nativeProjects';
import {filesIn, found, text} from '../support/sources';

const MAIN = 'android/app/src/main';
const gradle = text('android/app/build.gradle');
const {manifest} = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
}).parse(text(`${MAIN}/AndroidManifest.xml`));

test('it is app.amaina, starts the component that index.js registers, and takes amaina:// links', () => {
  expect(found(/(?:namespace|applicationId) "(.*)"/g, gradle)).toEqual([
    'app.amaina',
    'app.amaina',
  ]);
  expect(text(`${MAIN}/java/app/amaina/MainActivity.kt`)).toContain(
    `String = "${name}"`,
  );
  expect(manifest.application.activity['intent-filter']).toContainEqual(
    expect.objectContaining({data: {scheme: 'amaina'}}),
  );
});

test('it declares every permission and service that an adapter asks for', () => {
  const declared = manifest['uses-permission'].map(permission =>
    permission.name.split('.').at(-1),
  );
  const asked = found(/\bANDROID\.([A-Z_]+)/g, adapters);
  const [service] = found(/FOREGROUND_SERVICE_TYPE_(\w+)/g, adapters);
  expect(asked).toContain('CAMERA');
  expect(declared).toEqual(
    expect.arrayContaining([...asked, `FOREGROUND_SERVICE_${service}`]),
  );
  expect(manifest.application.service).toContainEqual(
    expect.objectContaining({foregroundServiceType: service.toLowerCase()}),
  );
});

test('its window is kept out of Recents on every version', () => {
  const activity = text(`${MAIN}/java/app/amaina/MainActivity.kt`);
  expect(activity).toMatch(/window\.addFlags\(.*FLAG_SECURE\)/);
  expect(activity).not.toContain('SDK_INT');
});

test('the app’s own native module is registered, under the names that its adapter calls', () => {
  const [module, method] = found(
    /NativeModules\.(\w+\.\w+)/g,
    adapters,
  )[0].split('.');
  const source = text(`${MAIN}/java/app/amaina/${module}.kt`);
  expect(source).toContain(`MODULE_NAME = "${module}"`);
  expect(found(/@ReactMethod\s+fun (\w+)/g, source)).toEqual([method]);
  expect(text(`${MAIN}/java/app/amaina/MainApplication.kt`)).toContain(
    `add(${module}Package())`,
  );
});

test('every resource that is named exists', () => {
  const files = filesIn(MAIN, /\.(xml|png)$/);
  const xml = files
    .filter(file => file.endsWith('.xml') && !file.includes('rn_edit_text'))
    .map(text)
    .join();
  const defined = [
    ...files.map(file =>
      file.replace(/.*\/res\/([a-z]+)[^/]*\/(\w+)\..*/, '$1/$2'),
    ),
    ...found(/<((?:color|string|style) name="\w+)/g, xml).map(tag =>
      tag.replace(' name="', '/'),
    ),
  ];
  const named = [
    ...found(/@(\w+\/\w+)/g, xml),
    ...found(/smallIcon: '(\w+)'/g, adapters).map(icon => `drawable/${icon}`),
  ];
  expect(named).toContain('style/LaunchTheme');
  expect(named.filter(resource => !defined.includes(resource))).toEqual([]);
});

test.each(
  Object.entries({mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192}),
)('the %s icons are %i pixels', (density, pixels) => {
  for (const icon of ['ic_launcher', 'ic_launcher_round']) {
    expect(png(`${MAIN}/res/mipmap-${density}/${icon}.png`)).toMatchObject({
      width: pixels,
      height: pixels,
    });
  }
});

test.each([
  ['values', lightTheme],
  ['values-night', darkTheme],
])("the colours in %s are the theme's", (folder, {colors}) => {
  for (const token of ['primary', 'bar', 'background']) {
    expect(text(`${MAIN}/res/${folder}/colors.xml`)).toContain(
      `"${token}">${colors[token]}<`,
    );
  }
});

test("the theme's fonts are among its assets", () => {
  const [assets] = found(/assets\.srcDir "(.*)"/g, gradle);
  expect(readdirSync(`android/app/${assets}/fonts`)).toEqual(FONTS);
});

test('nothing is backed up or moved to another phone', () => {
  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
  const [backup, transfer] = text(
    `${MAIN}/res/xml/data_extraction_rules.xml`,
  ).split('<device-transfer>');
  for (const rules of [backup, transfer]) {
    expect(found(/<exclude domain="(\w+)"/g, rules)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  }
});

test('a release is signed with a key from outside the repository', () => {
  expect(gradle).toMatch(/release \{\s+signingConfig signingConfigs\.release/);
  expect(found(/storePassword (.*)/g, gradle)).toEqual([
    '"android"',
    'AMAINA_UPLOAD_STORE_PASSWORD',
  ]);
});

test('every XML file is well formed', () => {
  expect(malformedXmlIn(MAIN)).toEqual([]);
});

test.each([
  'src/assets/icon.svg',
  `${MAIN}/res/drawable/ic_launcher_foreground.xml`,
  `${MAIN}/res/drawable/ic_notification.xml`,
])('%s draws the waves of the logo', file => {
  const waves = path => found(/"(M2 [^"]+)"/g, text(path).replace('-0.', '-.'));
  expect(waves(file)).toHaveLength(3);
  expect(waves(file)).toEqual(waves('src/components/Logo.tsx'));
});
