import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { ExportedConfig } from 'expo/config-plugins';

import englishLocale from '../../assets/locales/en.json';
import japaneseLocale from '../../assets/locales/ja.json';
import packageJson from '../../package.json';
import withDataExtractionRules from '../../plugins/with-data-extraction-rules';

type XmlElement = { $: Record<string, string> };

type IntrospectedConfig = {
  ios: { privacyManifests: Record<string, unknown> };
  _internal: {
    modResults: {
      android: {
        manifest: { manifest: { 'uses-permission': XmlElement[]; application: XmlElement[] } };
        gradleProperties: { key?: string; value?: string }[];
      };
      ios: { infoPlist: Record<string, unknown>; podfileProperties: Record<string, string> };
    };
  };
};

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const BARCODE_SCANNER_KEY = 'expo.camera.barcode-scanner-enabled';

function introspectConfig(): IntrospectedConfig {
  const expoCliPath = path.join(PROJECT_DIRECTORY, 'node_modules/expo/bin/cli');
  const output = execFileSync(process.execPath, [expoCliPath, 'config', '--type', 'introspect', '--json'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  return JSON.parse(output) as IntrospectedConfig;
}

const config = introspectConfig();
const { android, ios } = config._internal.modResults;

describe('Android', () => {
  const { manifest } = android.manifest;
  const applicationAttributes = manifest.application[0]?.$;

  function listPermissions(mergeRule: 'remove' | undefined): string[] {
    return manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === mergeRule)
      .map(({ $ }) => String($['android:name']))
      .sort();
  }

  test('declares only the camera, network, vibration and billing permissions', () => {
    expect(listPermissions(undefined)).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  test('removes the storage, microphone and overlay permissions of libraries and the template', () => {
    expect(listPermissions('remove')).toEqual([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('disables the barcode scanner, which depends on ML Kit', () => {
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: BARCODE_SCANNER_KEY, value: 'false' }),
    );
  });

  test('builds expo-camera from source, because its prebuilt module includes ML Kit', () => {
    expect(packageJson.expo.autolinking.android.buildFromSource).toContain('expo-camera');
  });

  test('disables allowBackup and references the data extraction rules', () => {
    expect(applicationAttributes).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  describe('data extraction rules', () => {
    let rulesXml: string;

    // Introspection skips the mods that write files, so this one runs on a temporary directory.
    beforeAll(async () => {
      const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'data-extraction-rules-'));
      const { mods, ...pluginConfig } = withDataExtractionRules({
        name: 'test',
        slug: 'test',
      }) as ExportedConfig;
      await mods?.android?.dangerous?.({ ...pluginConfig, modRequest: { platformProjectRoot } } as never);
      rulesXml = readFileSync(
        path.join(platformProjectRoot, 'app/src/main/res/xml/data_extraction_rules.xml'),
        'utf8',
      );
      rmSync(platformProjectRoot, { recursive: true });
    });

    test.each(['root', 'file', 'database', 'sharedpref', 'external'])(
      'exclude %s from cloud backup',
      (domain) => {
        expect(/<cloud-backup>.*<\/cloud-backup>/s.exec(rulesXml)?.[0]).toContain(
          `<exclude domain="${domain}" path="."`,
        );
      },
    );

    test('include the files directory in a device-to-device transfer', () => {
      expect(rulesXml).toMatch(
        /<device-transfer>\s*<include domain="file" path="\." \/>\s*<\/device-transfer>/,
      );
    });
  });
});

describe('iOS', () => {
  test('has no purpose string for the microphone or the location', () => {
    const purposeKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    // expo-dev-launcher adds the local network string, and its build phase removes it from release builds.
    expect(purposeKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('disables the barcode scanner', () => {
    expect(ios.podfileProperties[BARCODE_SCANNER_KEY]).toBe('false');
  });

  test('declares no tracking and no collected data in the privacy manifest', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

test.each([
  { locale: englishLocale, expectedName: 'Rental Photo Log', expectedCameraWord: 'camera' },
  { locale: japaneseLocale, expectedName: '入退去フォトログ', expectedCameraWord: 'カメラ' },
])(
  'localizes the app name and the permission texts of $expectedName',
  ({ locale, expectedName, expectedCameraWord }) => {
    expect(locale).toEqual({
      ios: {
        CFBundleDisplayName: expectedName,
        NSCameraUsageDescription: expect.stringContaining(expectedCameraWord),
        NSPhotoLibraryUsageDescription: expect.any(String),
      },
      android: { app_name: expectedName },
    });
  },
);
