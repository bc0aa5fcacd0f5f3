import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Tile } from '@/components/tile';
import { useProAccess } from '@/features/pro';

import { TRAINERS } from '../catalog';
import { useBestScores } from '../queries';
import { TrainerDrawing } from './trainer-drawing';

const PRO_ROUTES = { hold: 'HoldTrainer', vor: 'VorTrainer', arc: 'ArcTrainer' } as const;
const AIRPORT_ROUTES = { gps: 'GpsTrainer', readbacks: 'Readbacks' } as const;

type TrainerTileProps =
  | { trainerId: keyof typeof PRO_ROUTES; airport?: undefined }
  | { trainerId: keyof typeof AIRPORT_ROUTES; airport: string };

export function TrainerTile(props: TrainerTileProps): ReactElement {
  const navigation = useNavigation();
  const { isUnlocked, requirePro } = useProAccess('instrumentTrainers');
  const { title, caption, tone } = TRAINERS[props.trainerId];
  const bestPercent = useBestScores()?.[props.trainerId];
  const isLocked = props.airport === undefined && !isUnlocked;
  const unlockedCaption = bestPercent === undefined ? caption : `Best ${bestPercent}%`;

  function openTrainer(): void {
    if (props.airport === undefined)
      requirePro(() => navigation.navigate(PRO_ROUTES[props.trainerId]));
    else navigation.navigate(AIRPORT_ROUTES[props.trainerId], { airport: props.airport });
  }

  return (
    <Tile
      title={title}
      caption={isLocked ? 'Pro' : unlockedCaption}
      tone={tone}
      illustration={<TrainerDrawing trainerId={props.trainerId} height={props.airport ? 72 : 52} />}
      badge={
        isLocked && (
          <View className="-m-1.5 rounded-full border-2 border-card bg-warning-tint p-1">
            <Icon icon={Lock} size={14} tone="warning" />
          </View>
        )
      }
      onPress={openTrainer}
    />
  );
}
