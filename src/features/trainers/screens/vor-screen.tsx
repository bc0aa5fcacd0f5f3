import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { TrainingBanner } from '@/components/training-banner';
import type { ScreenProps } from '@/utils/navigation-types';

import { TRAINERS } from '../catalog';
import { ProTrainerGate } from '../components/pro-trainer-gate';
import { VorExplorer } from '../vor/vor-explorer';

export function VorScreen({ navigation }: ScreenProps<'VorTrainer'>): ReactElement {
  return (
    <ProTrainerGate trainerId="vor">
      <Screen
        title={TRAINERS.vor.title}
        footer={
          <View className="flex-row gap-2">
            <Button
              label="Identify"
              size="small"
              className="flex-1"
              onPress={() => navigation.navigate('VorRadials')}
            />
            <Button
              label="Intercept"
              size="small"
              tone="teal"
              className="flex-1"
              onPress={() => navigation.navigate('VorTracking')}
            />
          </View>
        }
      >
        <TrainingBanner />
        <VorExplorer />
      </Screen>
    </ProTrainerGate>
  );
}
