import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withEntitlementsPlist } from 'expo/config-plugins';

/**
 * Removes the push set-up that expo-notifications adds, since reminders are local. List this plugin
 * before expo-notifications: Expo runs the mods of later plugins first.
 */
export default function withoutPush(config: ExpoConfig): ExpoConfig {
  const entitlementsConfig = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withAndroidManifest(entitlementsConfig, (mod) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults),
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return mod;
  });
}
