import type { Clock } from '@/services/clock';
import { deviceModule } from '../../modules/device/src/device-module';

export const deviceClock: Clock = { getUptimeMs: () => deviceModule.getUptimeMs() };
