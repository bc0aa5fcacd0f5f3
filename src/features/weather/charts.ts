import type { Schemas } from '@/api/schemas';
import type { ColorIconName } from '@/components/color-icon';

interface Chart {
  id: Schemas['WeatherChartId'];
  title: string;
  caption: string;
  icon: ColorIconName;
}

export const CHARTS: Chart[] = [
  { id: 'radar', title: 'Radar', caption: 'Precipitation now', icon: 'satellite-antenna' },
  { id: 'surface', title: 'Surface analysis', caption: 'Fronts and pressure', icon: 'world-map' },
  {
    id: 'prog12',
    title: '12-hour prog',
    caption: 'Surface forecast',
    icon: 'sun-behind-rain-cloud',
  },
  { id: 'prog24', title: '24-hour prog', caption: 'Surface forecast', icon: 'sun-behind-cloud' },
  { id: 'clouds', title: 'Clouds', caption: 'Cover, bases and tops', icon: 'cloud' },
  { id: 'sierra', title: 'G-AIRMET Sierra', caption: 'IFR and obscuration', icon: 'fog' },
  { id: 'tango', title: 'G-AIRMET Tango', caption: 'Turbulence and wind', icon: 'wind-face' },
  { id: 'zulu', title: 'G-AIRMET Zulu', caption: 'Icing', icon: 'snowflake' },
  { id: 'sigmet', title: 'SIGMETs', caption: 'Severe weather', icon: 'cloud-with-lightning' },
];
