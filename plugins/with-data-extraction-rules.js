const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

// Cloud backup stops silently at 25 MB, so it is off. The `file` domain holds the database and the photos.
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="." />
  </device-transfer>
</data-extraction-rules>
`;

/**
 * Turns cloud backup off and device-to-device transfer on, for Android 12 and later.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withDataExtractionRules(config) {
  return withRulesResource(withRulesAttribute(config));
};

function withRulesAttribute(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
}

function withRulesResource(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const outputDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(outputDirectory, { recursive: true });
      await writeFile(path.join(outputDirectory, `${RESOURCE_NAME}.xml`), DATA_EXTRACTION_RULES);
      return modConfig;
    },
  ]);
}
