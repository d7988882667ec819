// Checks the phone projects as far as that goes without their SDKs: linking, code generation and
// the settings whose loss would show only on a device.
import assert from 'node:assert/strict';
import {execSync} from 'node:child_process';
import {existsSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {join} from 'node:path';

const ANDROID = 'android/app/src/main';
const IOS = 'ios/Isokinetic';
const XCODE_PROJECT = 'ios/Isokinetic.xcodeproj/project.pbxproj';
const GENERATED = 'build/codegen';
const GENERATED_SPECS = {
  android: 'android/app/build/generated/source/codegen/jni',
  ios: 'build/generated/ios/ReactCodegen',
};

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_LOCAL_NETWORK',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CHANGE_NETWORK_STATE',
  'CHANGE_WIFI_STATE',
  'INTERNET',
  'VIBRATE',
];
const IOS_PURPOSES = ['LocalNetwork', 'LocationWhenInUse', 'PhotoLibrary'];
const IOS_ENTITLEMENTS = ['HotspotConfiguration', 'wifi-info'];
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** Leaves comments out, so that a setting that is commented out counts as lost. */
const read = path => readFileSync(path, 'utf8').replace(/<!--[^]*?-->|^\s*(\/\/|#).*/gm, '');
const captures = (text, pattern) => [...text.matchAll(pattern)].map(([, first]) => first);
const textBetween = (xml, opening, closing) => xml.split(opening)[1]?.split(closing)[0] ?? '';

function expectSet(what, actual, expected) {
  const faults = [
    ...expected.filter(item => !actual.includes(item)).map(item => `${item} is missing`),
    ...actual.filter(item => !expected.includes(item)).map(item => `${item} is not expected`),
  ];
  assert(faults.length === 0, `${what}: ${faults.join(', ')}`);
}

function expectText(path, ...wanted) {
  const text = read(path);
  for (const part of wanted) assert(text.includes(part), `${path} lacks ${part}`);
}

function reactNative(command) {
  try {
    return execSync(`npx react-native ${command}`, {encoding: 'utf8', stdio: 'pipe'});
  } catch (error) {
    // Codegen reports its errors on stdout.
    assert.fail(`${error.message}\n${error.stdout}`);
  }
}

const hasNativeCode = name =>
  readdirSync(join('node_modules', name)).some(entry => /^(android|ios)$|\.podspec$/.test(entry));

const libraries = Object.keys(JSON.parse(read('package.json')).dependencies).filter(
  name => name !== 'react-native' && hasNativeCode(name),
);
const linked = JSON.parse(reactNative('config')).dependencies;
const infoPlist = read(`${IOS}/Info.plist`);

function linking() {
  for (const platform of ['android', 'ios']) {
    const names = Object.keys(linked).filter(name => linked[name].platforms[platform]);
    expectSet(`Libraries linked on ${platform}`, names, libraries);
  }
  expectText(`${ANDROID}/java/org/isokinetic/calculator/MainActivity.kt`, 'FragmentFactory()');
}

function codegen() {
  rmSync(GENERATED, {recursive: true, force: true});
  reactNative(`codegen --platform all --outputPath ${GENERATED}`);
  for (const name of libraries) {
    const spec = JSON.parse(read(join('node_modules', name, 'package.json'))).codegenConfig;
    if (!spec || spec.includesGeneratedCode) continue;
    const output =
      spec.type === 'components' ? `react/renderer/components/${spec.name}` : spec.name;
    for (const [platform, folder] of Object.entries(GENERATED_SPECS)) {
      const made = ['', '.h'].some(suffix => existsSync(join(GENERATED, folder, output + suffix)));
      assert(made, `Codegen made nothing for ${name} on ${platform}`);
    }
  }
}

/** Merges the manifests as Gradle does, except those of libraries that come from Maven. */
function androidPermissions() {
  const tags = [ANDROID, ...libraries.map(name => `node_modules/${name}/android/src/main`)]
    .map(folder => `${folder}/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap(path => captures(read(path), /<uses-permission([^>]*)>/g));
  const nameOf = tag => /android:name="(?:android\.permission\.)?([^"]*)"/.exec(tag)[1];
  const removed = tags.filter(tag => tag.includes('tools:node="remove"')).map(nameOf);
  const merged = tags.map(nameOf).filter(name => !removed.includes(name));
  expectSet('Android permissions', merged, ANDROID_PERMISSIONS);
}

function iosPermissions() {
  const purposes = captures(infoPlist, /<key>NS(\w+)UsageDescription<\/key>\s*<string>[^<]/g);
  expectSet('iOS purpose texts', purposes, IOS_PURPOSES);
  expectText('ios/Podfile', "setup_permissions(['LocationWhenInUse'])");
}

function entitlements() {
  const granted = captures(
    read(`${IOS}/Isokinetic.entitlements`),
    /<key>(?:com\.apple\.developer\.networking\.)?([^<]*)<\/key>\s*<(?!false)/g,
  );
  expectSet('iOS entitlements', granted, IOS_ENTITLEMENTS);
  const signed = captures(
    read(XCODE_PROJECT),
    /CODE_SIGN_ENTITLEMENTS = Isokinetic\/Isokinetic\.entitlements;[^}]*};\s*name = (\w+);/g,
  );
  expectSet('Configurations with the entitlements', signed, ['Debug', 'Release']);
}

function cleartext() {
  expectText(`${ANDROID}/AndroidManifest.xml`, 'android:usesCleartextTraffic="true"');
  const security = textBetween(infoPlist, '<key>NSAppTransportSecurity</key>', '</dict>');
  assert(
    security.replace(/\s/g, '') === '<dict><key>NSAllowsArbitraryLoads</key><true/>',
    'NSAllowsArbitraryLoads must be true and alone: iOS ignores it beside a narrower exception',
  );
}

function backup() {
  expectText(
    `${ANDROID}/AndroidManifest.xml`,
    'android:allowBackup="false"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  );
  const rules = read(`${ANDROID}/res/xml/data_extraction_rules.xml`);
  for (const way of ['cloud-backup', 'device-transfer']) {
    const section = textBetween(rules, `<${way}>`, `</${way}>`);
    for (const domain of BACKUP_DOMAINS)
      assert(section.includes(`<exclude domain="${domain}" path="."`), `${way} takes ${domain}`);
  }
  expectText(
    `${IOS}/AppDelegate.swift`,
    'excludeFromBackup(.documentDirectory)',
    'excludeFromBackup(.applicationSupportDirectory)',
  );
}

/** The picker needs no permission. What it gives is read with react-native-fs, which the Podfile mends. */
function filePicker() {
  assert(libraries.includes('@react-native-documents/picker'), 'The file picker is not linked');
  expectText(
    'ios/Podfile',
    'react-native-fs/RNFSManager.m',
    "gsub('(NSInteger *)', '(NSInteger)')",
  );
  const pointers = captures(
    read('node_modules/react-native-fs/RNFSManager.m'),
    /\(NSInteger(?: \*)?\)(length|position)\b/g,
  );
  assert(pointers.includes('length'), 'react-native-fs has changed: check the Podfile’s repair');
}

function fonts() {
  const files = readdirSync('assets/fonts').filter(name => name.endsWith('.ttf'));
  const listed = textBetween(infoPlist, '<key>UIAppFonts</key>', '</array>');
  expectSet('UIAppFonts', captures(listed, /<string>fonts\/([^<]*)/g), files);
  expectText(XCODE_PROJECT, 'path = ../assets/fonts;', '/* fonts in Resources */,');
  expectText('android/app/build.gradle', 'assets.srcDirs += ["../../assets"]');
  // Android packages the whole folder, less the icon.
  const assets = readdirSync('assets').filter(name => !name.startsWith('.'));
  expectSet('assets/', assets, ['fonts', 'Inter-LICENSE.txt', 'icon.svg']);
}

for (const check of [
  linking,
  codegen,
  androidPermissions,
  iosPermissions,
  entitlements,
  cleartext,
  backup,
  filePicker,
  fonts,
]) {
  try {
    check();
  } catch (error) {
    console.error(`${check.name}: ${error.message}`);
    process.exitCode = 1;
  }
}
if (!process.exitCode) console.log(`Phone projects: ${libraries.length} native libraries linked`);
