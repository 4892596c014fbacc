import {existsSync, readFileSync} from 'node:fs';
import plist from 'plist';
import xcode from 'xcode';
import {name} from '../../app.json';
import {LANGUAGES} from '../../domain/core/language';
import {FONTS, adapters, malformedXmlIn, png} from '../support/nativeProjects';
import {filesIn, found, text} from '../support/sources';

const ICONS = 'ios/Amaina/Images.xcassets/AppIcon.appiconset';
const PROJECT = 'ios/Amaina.xcodeproj/project.pbxproj';
const info = plist.parse(text('ios/Amaina/Info.plist'));
const project = xcode.project(PROJECT).parseSync();
const objects = Object.assign(
  {},
  ...Object.values(project.hash.project.objects),
);
const pathsIn = phase =>
  phase.files
    .map(({value}) => objects[objects[value].fileRef])
    .flatMap(file => file.children?.map(({value}) => objects[value]) ?? file)
    .map(({path}) => `ios/${path.replaceAll('"', '')}`);
const resources = pathsIn(project.pbxResourcesBuildPhaseObj());

test('it is app.amaina, starts the component that index.js registers, and takes its links', () => {
  expect(found(/BUNDLE_IDENTIFIER = "(.*)"/g, text(PROJECT))).toEqual([
    'app.amaina',
    'app.amaina',
  ]);
  expect(text('ios/Amaina/AppDelegate.swift')).toContain(
    `withModuleName: "${name}"`,
  );
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([
    'amaina',
    '$(GOOGLE_IOS_URL_SCHEME)',
  ]);
});

test('every Swift file is compiled', () => {
  expect(pathsIn(project.pbxSourcesBuildPhaseObj())).toEqual(
    filesIn('ios/Amaina', /\.swift$/),
  );
});

test('one scene makes the window, and takes the links and the cover, which iOS no longer gives the app delegate', () => {
  const manifest = info.UIApplicationSceneManifest;
  const [{UISceneDelegateClassName}] =
    manifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const [module, delegate] = UISceneDelegateClassName.split('.');
  const scene = text(`ios/Amaina/${delegate}.swift`);

  expect(module).toBe('$(PRODUCT_MODULE_NAME)');
  expect(manifest.UIApplicationSupportsMultipleScenes).toBe(false);
  for (const part of [
    `class ${delegate}: UIResponder, UIWindowSceneDelegate`,
    'UIWindow(windowScene:',
    'app.window = window',
    'connectionOptions.urlContexts',
    'openURLContexts',
    'sceneDidEnterBackground',
  ]) {
    expect(scene).toContain(part);
  }
  expect(text('ios/Amaina/AppDelegate.swift')).not.toMatch(
    /UIWindow\(|open url|func application(Did|Will)/,
  );
});

test('a launch with no scene still starts the app', () => {
  expect(text('ios/Amaina/AppDelegate.swift')).toMatch(
    /didFinishLaunching.*startApp\(link: nil\).*return true/s,
  );
});

test('the Podfile raises every target, resource bundles included', () => {
  expect(text('ios/Podfile')).toMatch(
    /react_native_post_install.*pods_project\.targets.*'IPHONEOS_DEPLOYMENT_TARGET'\] = min_ios_version_supported/s,
  );
});

test('the ringback that keeps a wait alive is copied, or a ringtone would play, and is silence', () => {
  const sound = readFileSync(
    resources.find(path => path.endsWith('/incallmanager_ringback.mp3')),
  );
  // MP3 frames of 96 bytes, each with a header and no signal.
  expect(sound.toString('hex')).toMatch(/^(fffb14c0(00){92})+$/);
});

test('the project refers to no missing object or resource', () => {
  expect(
    found(/\b([0-9A-F]{24})\b/g, text(PROJECT)).filter(id => !objects[id]),
  ).toEqual([]);
  expect(resources.filter(path => !existsSync(path))).toEqual([]);
});

test("the theme's fonts are copied and declared", () => {
  expect(info.UIAppFonts).toEqual(FONTS);
  expect(found(/([\w-]+\.otf)/g, resources.join())).toEqual(FONTS);
});

test('the privacy manifest is copied, owns up to health data, and tracks nobody', () => {
  const privacy = plist.parse(
    text(resources.find(path => path.endsWith('.xcprivacy'))),
  );
  expect(privacy.NSPrivacyTracking).toBe(false);
  expect(privacy.NSPrivacyCollectedDataTypes).toContainEqual(
    expect.objectContaining({
      NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeHealth',
    }),
  );
});

test.each(LANGUAGES)('every permission has its reason in %s', language => {
  const strings = text(
    resources.find(path => path.startsWith(`ios/Amaina/${language}`)),
  );
  expect(found(/^"(\w+)" = "[^"]{20,}";$/gm, strings)).toEqual(
    Object.keys(info).filter(key => key.endsWith('UsageDescription')),
  );
});

test('every permission that an adapter asks for has its handler and its reason', () => {
  const handlers = found(
    /'(\w+)'/g,
    found(/^setup_permissions(.*)/gm, text('ios/Podfile'))[0],
  );
  expect(new Set(handlers.map(handler => handler.toUpperCase()))).toEqual(
    new Set(found(/\bIOS\.([A-Z_]+)/g, adapters)),
  );
  for (const permission of [...handlers, 'FaceID', 'PhotoLibrary']) {
    expect(info).toHaveProperty(`NS${permission}UsageDescription`);
  }
});

test('a call and the fetch of notices may run in the background', () => {
  expect(info).toMatchObject({
    UIBackgroundModes: ['audio', 'fetch'],
    BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
  });
});

test('every icon has its size, and none has the transparency that the App Store refuses', () => {
  const {images} = JSON.parse(text(`${ICONS}/Contents.json`));
  expect(images.map(({size}) => size)).toContain('1024x1024');
  for (const {filename, size, scale} of images) {
    const pixels = parseFloat(size) * parseFloat(scale);
    expect(png(`${ICONS}/${filename}`)).toEqual({
      width: pixels,
      height: pixels,
      opaque: true,
    });
  }
});

test('every XML file is well formed', () => {
  expect(
    ['ios/Amaina', 'ios/Amaina.xcodeproj'].flatMap(malformedXmlIn),
  ).toEqual([]);
});
