import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Cog from 'lucide-react-native/icons/cog';
import Compass from 'lucide-react-native/icons/compass';
import Drone from 'lucide-react-native/icons/drone';
import Fan from 'lucide-react-native/icons/fan';
import Gauge from 'lucide-react-native/icons/gauge';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Helicopter from 'lucide-react-native/icons/helicopter';
import Layers from 'lucide-react-native/icons/layers';
import Plane from 'lucide-react-native/icons/plane';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Route from 'lucide-react-native/icons/route';
import Scale from 'lucide-react-native/icons/scale';
import Siren from 'lucide-react-native/icons/siren';
import Wind from 'lucide-react-native/icons/wind';

import type { IconSource } from '@/components/icon';
import type { BilingualText, TopicId } from '@/content/study-schema';
import type { Tone } from '@/theme/colors';

interface TopicAppearance {
  title: BilingualText;
  icon: IconSource;
  lineIcon: LucideIcon;
  tone: Tone;
}

export const TOPICS: Record<TopicId, TopicAppearance> = {
  aerodynamics: {
    title: { en: 'Aerodynamics', es: 'Aerodinámica' },
    icon: 'wing',
    lineIcon: Wind,
    tone: 'primary',
  },
  systems: {
    title: { en: 'Systems', es: 'Sistemas' },
    icon: 'gear',
    lineIcon: Cog,
    tone: 'magenta',
  },
  instruments: {
    title: { en: 'Instruments', es: 'Instrumentos' },
    icon: 'control-knobs',
    lineIcon: Gauge,
    tone: 'violet',
  },
  airports: {
    title: { en: 'Airports', es: 'Aeropuertos' },
    icon: 'airplane-departure',
    lineIcon: PlaneTakeoff,
    tone: 'success',
  },
  airspace: {
    title: { en: 'Airspace', es: 'Espacio aéreo' },
    icon: 'world-map',
    lineIcon: Layers,
    tone: 'teal',
  },
  communications: {
    title: { en: 'Communications', es: 'Comunicaciones' },
    icon: 'satellite-antenna',
    lineIcon: RadioTower,
    tone: 'primary',
  },
  regulations: {
    title: { en: 'Regulations', es: 'Reglamentos' },
    icon: 'balance-scale',
    lineIcon: Scale,
    tone: 'violet',
  },
  weather: {
    title: { en: 'Weather', es: 'Meteorología' },
    icon: 'sun-behind-rain-cloud',
    lineIcon: CloudSun,
    tone: 'teal',
  },
  navigation: {
    title: { en: 'Navigation', es: 'Navegación' },
    icon: 'compass',
    lineIcon: Compass,
    tone: 'magenta',
  },
  performance: {
    title: { en: 'Performance', es: 'Rendimiento' },
    icon: 'chart-increasing',
    lineIcon: ChartLine,
    tone: 'success',
  },
  'human-factors': {
    title: { en: 'Human factors', es: 'Factores humanos' },
    icon: 'anatomical-heart',
    lineIcon: HeartPulse,
    tone: 'violet',
  },
  maneuvers: {
    title: { en: 'Maneuvers', es: 'Maniobras' },
    icon: 'joystick',
    lineIcon: Route,
    tone: 'primary',
  },
  emergencies: {
    title: { en: 'Emergencies', es: 'Emergencias' },
    icon: 'police-car-light',
    lineIcon: Siren,
    tone: 'danger',
  },
  'instrument-procedures': {
    title: { en: 'IFR procedures', es: 'Procedimientos IFR' },
    icon: 'airplane-arrival',
    lineIcon: CloudFog,
    tone: 'teal',
  },
  helicopter: {
    title: { en: 'Helicopters', es: 'Helicópteros' },
    icon: 'helicopter',
    lineIcon: Helicopter,
    tone: 'success',
  },
  drone: {
    title: { en: 'Drones', es: 'Drones' },
    icon: 'video-game',
    lineIcon: Drone,
    tone: 'violet',
  },
  multiengine: {
    title: { en: 'Multiengine', es: 'Multimotor' },
    icon: 'airplane',
    lineIcon: Fan,
    tone: 'primary',
  },
  instructing: {
    title: { en: 'Instructing', es: 'Instrucción' },
    icon: 'graduation-cap',
    lineIcon: GraduationCap,
    tone: 'magenta',
  },
  'air-carrier': {
    title: { en: 'Air carrier', es: 'Transporte aéreo' },
    icon: 'seat',
    lineIcon: Plane,
    tone: 'teal',
  },
};
