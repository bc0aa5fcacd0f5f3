import type { Tone } from '@/theme/colors';

import type { Tool } from './tool';
import { ATMOSPHERE_TOOLS } from './tools/atmosphere-tools';
import { CONVERSION_TOOL } from './tools/conversion-tool';
import { FLIGHT_PATH_TOOLS } from './tools/flight-path-tools';
import { LOADING_TOOLS } from './tools/loading-tools';
import { TIME_AND_FUEL_TOOLS } from './tools/time-and-fuel-tools';
import { WIND_TOOLS } from './tools/wind-tools';

export const TOOL_GROUPS: { title: string; tone: Tone; tools: Tool[] }[] = [
  {
    title: 'Wind, time and fuel',
    tone: 'primary',
    tools: [...WIND_TOOLS, ...TIME_AND_FUEL_TOOLS, CONVERSION_TOOL],
  },
  { title: 'Altitude and airspeed', tone: 'teal', tools: ATMOSPHERE_TOOLS },
  { title: 'Flight path', tone: 'magenta', tools: FLIGHT_PATH_TOOLS },
  { title: 'Loading', tone: 'violet', tools: LOADING_TOOLS },
];

export const TOOLS = TOOL_GROUPS.flatMap(({ tools }) => tools);
