import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

const BACKEND_DISCOVERY_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/**
 * ML Kit, the Android barcode scanner, has no setting for its usage metrics. It uploads them through
 * Google's data transport library, which finds no backend to upload to without this service.
 */
export default function withoutGoogleMetrics(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== BACKEND_DISCOVERY_SERVICE,
    );
    const attributes = { 'android:name': BACKEND_DISCOVERY_SERVICE, 'tools:node': 'remove' };
    application.service = [...otherServices, { $: attributes }];
    return mod;
  });
}
