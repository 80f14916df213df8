import Constants from 'expo-constants';
import { DeviceType, deviceType, osVersion } from 'expo-device';
import { Platform } from 'react-native';
import type { AppInfo } from '@/services/app-info';

const config = Constants.expoConfig;
const isIos = Platform.OS === 'ios';
const [phoneNoun, tabletNoun] = isIos
  ? (['iPhone', 'iPad'] as const)
  : (['phone', 'tablet'] as const);

function getStoreUrl(): string | null {
  if (!isIos) {
    return `https://play.google.com/store/apps/details?id=${config?.android?.package}`;
  }
  const appStoreId = config?.extra?.appStoreId;
  return appStoreId ? `https://apps.apple.com/app/id${appStoreId}` : null;
}

export const deviceAppInfo: AppInfo = {
  version: config?.version ?? '',
  systemName: `${isIos ? 'iOS' : 'Android'} ${osVersion ?? ''}`.trim(),
  deviceNoun: deviceType === DeviceType.TABLET ? tabletNoun : phoneNoun,
  storeUrl: getStoreUrl(),
  supportEmail: config?.extra?.supportEmail || null,
};
