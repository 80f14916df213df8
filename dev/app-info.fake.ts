import type { AppInfo } from '@/services/app-info';
import packageManifest from '../package.json';

export class FakeAppInfo implements AppInfo {
  version = packageManifest.version;
  systemName = 'Preview';
  deviceNoun = 'device';
  storeUrl: string | null = 'https://store.example/fairlead';
  supportEmail: string | null = 'support@fairlead.example';
}
