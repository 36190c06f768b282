// Lets Expo load the TypeScript config plugins that app.json lists.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';

export default function getAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return { ...config, ios: { ...config.ios, appleTeamId: process.env.APPLE_TEAM_ID } };
}
