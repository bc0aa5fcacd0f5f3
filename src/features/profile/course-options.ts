import type { ColorIconName } from '@/components/color-icon';
import type { Category, Certificate } from '@/content/course-schema';

interface Option {
  title: string;
  subtitle: string;
  icon: ColorIconName;
}

export const CERTIFICATE_OPTIONS: Record<Certificate, Option> = {
  private: { title: 'Private pilot', subtitle: 'Your first certificate', icon: 'small-airplane' },
  instrument: {
    title: 'Instrument rating',
    subtitle: 'Fly in the clouds',
    icon: 'cloud-with-rain',
  },
  commercial: { title: 'Commercial pilot', subtitle: 'Get paid to fly', icon: 'briefcase' },
  multiengine: {
    title: 'Multiengine rating',
    subtitle: 'Handle a twin',
    icon: 'airplane-departure',
  },
  instructor: {
    title: 'Flight instructor',
    subtitle: 'Teach others to fly',
    icon: 'school',
  },
  atp: { title: 'Airline transport pilot', subtitle: 'The airline certificate', icon: 'airplane' },
  drone: { title: 'Remote pilot', subtitle: 'Small drones under Part 107', icon: 'joystick' },
};

export const CATEGORY_OPTIONS: Record<Category, Option> = {
  airplane: { title: 'Airplane', subtitle: 'Fixed wing', icon: 'small-airplane' },
  helicopter: { title: 'Helicopter', subtitle: 'Rotorcraft', icon: 'helicopter' },
  drone: { title: 'Drone', subtitle: 'Small unmanned aircraft', icon: 'joystick' },
};
