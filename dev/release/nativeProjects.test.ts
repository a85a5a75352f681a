import { existsSync, readFileSync } from 'node:fs';
import plist from 'plist';
import { describe, expect, test } from 'vitest';
import xcode from 'xcode';
import { fromRoot } from '../stack/Stack';

const read = (path) => readFileSync(fromRoot(`mobile/${path}`), 'utf8');
const exists = (path) => existsSync(fromRoot(`mobile/${path}`));
const allIn = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

const [redirectScheme] = allIn(read('src/native/core/openSignInPage.ts'), /'([a-z.]+):\/signed-in'/g);

describe('the Android project', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml').replace(/\s+/g, ' ');
  const gradle = read('android/app/build.gradle');
  const kotlin = (name) => read(`android/app/src/main/java/com/hourwell/app/${name}.kt`);

  test('finds the packages at the root of the repository', () => {
    const paths = [
      ...allIn(read('android/settings.gradle'), /includeBuild\(["'](.+?)["']/g).map(
        (path) => `android/${path}`,
      ),
      ...allIn(gradle, /"\$nodeModules\/(.+?)"/g).map(
        (path) => `../node_modules/${path.replace('%OS-BIN%', 'osx-bin')}`,
      ),
    ];
    expect(paths).toHaveLength(6);
    expect(paths.filter((path) => !exists(path))).toEqual([]);
  });

  test('declares what trips, receipts and notifications ask for', () => {
    expect(allIn(manifest, /permission\.(\w+)" \/>/g)).toEqual(
      expect.arrayContaining([
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'ACCESS_BACKGROUND_LOCATION',
        'FOREGROUND_SERVICE_LOCATION',
        'RECEIVE_BOOT_COMPLETED',
        'CAMERA',
        'POST_NOTIFICATIONS',
      ]),
    );
    expect(manifest).toContain('WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="29"');
  });

  test('fills in every key that its manifests name', () => {
    const named = allIn(
      manifest + read('android/app/src/release/AndroidManifest.xml'),
      /android:value="\$\{(\w+)\}"/g,
    );
    expect(named.sort()).toEqual(['bugsnagApiKey', 'geolocationLicence', 'googleMapsApiKey']);
    for (const name of named) expect(gradle).toContain(`${name}: `);
    for (const name of allIn(gradle, /appSettings\.(\w+)/g))
      expect(JSON.parse(read('config.json'))).toHaveProperty(name);
  });

  test('takes the sign-in redirect', () => {
    expect(gradle).toContain(`appAuthRedirectScheme: "${redirectScheme}"`);
  });

  test('has the icon that its notifications name', () => {
    const sources =
      read('src/native/trips/trackingConfig.ts') + read('src/native/notifications/createNotifier.ts');
    const icons = allIn(sources, /smallIcon: '(?:drawable\/)?(\w+)'/g);
    expect(icons.map((icon) => exists(`android/app/src/main/res/drawable/${icon}.xml`))).toEqual([
      true,
      true,
    ]);
  });

  test('sets up screens, the splash and crash reports before React Native starts', () => {
    expect(kotlin('MainActivity')).toMatch(
      /RNScreensFragmentFactory\(\)\s+RNBootSplash\.init\(.*\s+super\.onCreate/,
    );
    expect(kotlin('MainApplication')).toMatch(/startCrashReports\(\)\s+loadReactNative/);
  });

  test('reports a native crash without its message or breadcrumbs', () => {
    expect(kotlin('MainApplication')).toMatch(
      /enabledBreadcrumbTypes = emptySet\(\).*addOnError.*errorMessage = "\[withheld]".*start\(this, configuration\)/s,
    );
  });

  test("keeps all of OkHttp at the version that the cropper's uCrop brings", () => {
    expect(read('../node_modules/react-native-image-crop-picker/android/build.gradle')).toContain(
      'ucrop:2.2.11',
    );
    expect(gradle).toContain('platform("com.squareup.okhttp3:okhttp-bom:5.1.0")');
  });

  test('bundles the app anew for each release', () => {
    expect(gradle).toMatch(/"createBundleReleaseJsAndAssets".*\s+outputs\.upToDateWhen \{ false \}/);
  });

  test('releases with no debug key, no cleartext and no backup', () => {
    expect(gradle).toMatch(/release \{\s+signingConfig signingConfigs\.release/);
    // React Native's Gradle plugin sets this placeholder to false in a release.
    expect(manifest).toContain('android:usesCleartextTraffic="${usesCleartextTraffic}"');
    expect(gradle).not.toContain('usesCleartextTraffic');
    expect(manifest).toContain('android:allowBackup="false" android:dataExtractionRules=');
    expect(read('android/app/src/main/res/xml/data_extraction_rules.xml')).not.toContain('<include');
  });
});

describe('the iOS project', () => {
  const info = plist.parse(read('ios/Hourwell/Info.plist'));
  const swift = read('ios/Hourwell/AppDelegate.swift');
  const project = xcode.project(fromRoot('mobile/ios/Hourwell.xcodeproj/project.pbxproj')).parseSync();

  test('has every file that it refers to, and ships the ones that the app reads', () => {
    const paths = Object.values(project.pbxFileReferenceSection()).flatMap(
      ({ path }) => path?.replaceAll('"', '') ?? [],
    );
    expect(paths.filter((path) => /^(Hourwell|\.\.)\//.test(path) && !exists(`ios/${path}`))).toEqual([]);
    expect(project.pbxResourcesBuildPhaseObj().files.map(({ comment }) => comment.split(' ')[0])).toEqual(
      expect.arrayContaining([
        'config.json',
        'InfoPlist.strings',
        'PrivacyInfo.xcprivacy',
        'BootSplash.storyboard',
      ]),
    );
  });

  test('explains each permission in English and Swedish', () => {
    const purposes = {
      ...Object.fromEntries(Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'))),
      ...info.NSLocationTemporaryUsageDescriptionDictionary,
    };
    const textsIn = (language) =>
      Object.fromEntries(
        [...read(`ios/Hourwell/${language}.lproj/InfoPlist.strings`).matchAll(/"(\w+)" = "(.+)";/g)].map(
          (match) => match.slice(1),
        ),
      );
    expect(Object.keys(purposes)).toEqual(
      expect.arrayContaining([
        ...['Camera', 'PhotoLibrary', 'LocationWhenInUse', 'LocationAlwaysAndWhenInUse', 'Motion'].map(
          (name) => `NS${name}UsageDescription`,
        ),
        allIn(read('src/native/trips/locationPermission.ts'), /PRECISE_PURPOSE = '(\w+)'/g)[0],
      ]),
    );
    expect(textsIn('en')).toEqual(purposes);
    expect(Object.keys(textsIn('sv'))).toEqual(Object.keys(textsIn('en')));
  });

  test('can record in the background', () => {
    expect(info).toMatchObject({
      UIBackgroundModes: ['fetch', 'location'],
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
      TSLocationManagerLicense: '$(HOURWELL_GEOLOCATION_LICENCE)',
    });
    expect(swift).toContain('TSBackgroundFetch.sharedInstance().didFinishLaunching()');
    expect(read('ios/Podfile')).toContain("setup_permissions(['LocationAlways', 'LocationWhenInUse'])");
  });

  test('takes the sign-in redirect', () => {
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([redirectScheme]);
    expect(swift).toMatch(/class AppDelegate:.*RNAppAuthAuthorizationFlowManager/);
    for (const build of ['Debug', 'Release'])
      expect(
        read(`ios/${JSON.parse(project.getBuildProperty('SWIFT_OBJC_BRIDGING_HEADER', build))}`),
      ).toContain('RNAppAuth');
  });

  test('reports a native crash without its message or breadcrumbs', () => {
    expect(swift).toMatch(
      /enabledBreadcrumbTypes = \[].*addOnSendError\(block: scrubNativeCrash\)\s+Bugsnag\.start/s,
    );
    expect(swift).toMatch(/errorClass = .*errorMessage = "\[withheld]".*clearMetadata\(section: "error"\)/s);
  });

  test("drops a JavaScript crash's native twin by the words that Bugsnag looks for", () => {
    const plugin = read(
      '../node_modules/@bugsnag/react-native/ios/BugsnagReactNative/BugsnagReactNativePlugin.m',
    );
    expect(swift).toContain(`contains(${allIn(plugin, /containsString:@(".+?")/g)[0]})`);
  });

  test('opens in a scene, behind the splash', () => {
    const [scene] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    expect(swift).toContain(
      `class ${scene.UISceneDelegateClassName.split('.')[1]}: UIResponder, UIWindowSceneDelegate`,
    );
    expect(swift).toContain(`RNBootSplash.initWithStoryboard("${info.UILaunchStoryboardName}"`);
  });

  test('declares location and photos, tracks no one and allows no cleartext to the internet', () => {
    const privacy = plist.parse(read('ios/Hourwell/PrivacyInfo.xcprivacy'));
    expect(privacy.NSPrivacyCollectedDataTypes.map((type) => type.NSPrivacyCollectedDataType)).toEqual(
      expect.arrayContaining([
        'NSPrivacyCollectedDataTypePreciseLocation',
        'NSPrivacyCollectedDataTypePhotosorVideos',
      ]),
    );
    expect([privacy.NSPrivacyTracking, info.NSAppTransportSecurity.NSAllowsArbitraryLoads]).toEqual([
      false,
      false,
    ]);
  });
});
