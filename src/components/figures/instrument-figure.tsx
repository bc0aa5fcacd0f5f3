import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Figure } from '@/content/figure-schema';
import { illustrationColors } from '@/theme/illustration-colors';

import { AirspeedIndicator } from '../instruments/airspeed-indicator';
import { Altimeter } from '../instruments/altimeter';
import { AttitudeIndicator } from '../instruments/attitude-indicator';
import { HeadingIndicator } from '../instruments/heading-indicator';
import { Hsi } from '../instruments/hsi';
import { MagneticCompass } from '../instruments/magnetic-compass';
import { TurnCoordinator } from '../instruments/turn-coordinator';
import { VerticalSpeedIndicator } from '../instruments/vertical-speed-indicator';
import { VorIndicator } from '../instruments/vor-indicator';
import type { FigureProps } from './figure-props';

const instrumentTypes = [
  'airspeed-indicator',
  'attitude-indicator',
  'altimeter',
  'turn-coordinator',
  'heading-indicator',
  'vertical-speed-indicator',
  'six-pack',
  'magnetic-compass',
  'vor-indicator',
  'hsi',
] as const;

export type InstrumentFigureData = Extract<Figure, { type: (typeof instrumentTypes)[number] }>;

export function isInstrumentFigure(figure: Figure): figure is InstrumentFigureData {
  return instrumentTypes.some((type) => type === figure.type);
}

const ballOffsets = { left: -0.8, center: 0, right: 0.8 };

interface InstrumentFigureProps {
  figure: InstrumentFigureData;
  width: number;
  maxHeight: number;
}

export function InstrumentFigure({
  figure,
  width,
  maxHeight,
}: InstrumentFigureProps): ReactElement {
  const size = Math.min(width, maxHeight);
  switch (figure.type) {
    case 'airspeed-indicator':
      return <AirspeedIndicator {...figure} size={size} />;
    case 'attitude-indicator':
      return <AttitudeIndicator {...figure} size={size} />;
    case 'altimeter':
      return <Altimeter {...figure} size={size} />;
    case 'turn-coordinator':
      return <TurnCoordinator {...figure} ballOffset={ballOffsets[figure.ball]} size={size} />;
    case 'heading-indicator':
      return <HeadingIndicator {...figure} size={size} />;
    case 'vertical-speed-indicator':
      return <VerticalSpeedIndicator {...figure} size={size} />;
    case 'magnetic-compass':
      return <MagneticCompass {...figure} size={size} />;
    case 'vor-indicator':
      return <VorIndicator {...figure} size={size} />;
    case 'hsi':
      return <Hsi {...figure} size={size} />;
    case 'six-pack':
      return (
        <SixPack {...figure} size={Math.floor(Math.min((width - 16) / 3, (maxHeight - 12) / 2))} />
      );
  }
}

/** `size` is the diameter of each instrument. */
function SixPack(props: FigureProps<'six-pack'> & { size: number }): ReactElement {
  return (
    <View className="gap-1 rounded-xl p-1" style={{ backgroundColor: illustrationColors.panel }}>
      <View className="flex-row gap-1">
        <AirspeedIndicator {...props} />
        <AttitudeIndicator {...props} />
        <Altimeter {...props} />
      </View>
      <View className="flex-row gap-1">
        <TurnCoordinator {...props} />
        <HeadingIndicator {...props} />
        <VerticalSpeedIndicator {...props} />
      </View>
    </View>
  );
}
