import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';

const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUSIONS = STORAGE_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`);

const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS.join('\n')}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS.join('\n')}
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup: false` alone still permits a transfer to a new phone. */
export default function withoutAndroidBackup(config: ExpoConfig): ExpoConfig {
  const manifestConfig = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
  return withDangerousMod(manifestConfig, [
    'android',
    (mod) => {
      const xmlDirectory = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(xmlDirectory, { recursive: true });
      writeFileSync(path.join(xmlDirectory, 'data_extraction_rules.xml'), DATA_EXTRACTION_RULES);
      return mod;
    },
  ]);
}
