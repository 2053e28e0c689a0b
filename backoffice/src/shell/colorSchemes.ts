import { mdiMonitor, mdiWeatherNight, mdiWhiteBalanceSunny } from '@mdi/js';

export const COLOR_SCHEMES = [
  { value: 'light', icon: mdiWhiteBalanceSunny },
  { value: 'dark', icon: mdiWeatherNight },
  { value: 'auto', icon: mdiMonitor },
] as const;
