import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Slider } from '@/components/slider';

import type { StepPlayback } from '../use-step-playback';

export function PlaybackControls({
  playback,
  stepCount,
}: {
  playback: StepPlayback;
  stepCount: number;
}): ReactElement {
  const { stepIndex, isPlaying, isNarrating } = playback;
  return (
    <View className="-mt-3">
      <Slider
        label="Position along the approach"
        tone="magenta"
        value={playback.progress}
        max={stepCount}
        onSlidingStart={playback.startScrubbing}
        onChange={playback.scrubTo}
        onSlidingComplete={playback.finishScrubbing}
      />
      <View className="flex-row items-center gap-2">
        <IconButton
          icon={ChevronLeft}
          label="Previous step"
          variant="outline"
          disabled={stepIndex === 0}
          onPress={() => playback.selectStep(stepIndex - 1)}
        />
        <Button
          label={isPlaying ? 'Pause' : 'Play'}
          icon={isPlaying ? Pause : Play}
          size="small"
          className="flex-1"
          onPress={playback.togglePlaying}
        />
        <IconButton
          icon={ChevronRight}
          label="Next step"
          variant="outline"
          disabled={stepIndex === stepCount - 1}
          onPress={() => playback.selectStep(stepIndex + 1)}
        />
        <IconButton
          icon={Volume2}
          label={isNarrating ? 'Stop listening' : 'Listen'}
          variant={isNarrating ? 'filled' : 'outline'}
          tone="primary"
          onPress={playback.toggleNarrating}
        />
      </View>
    </View>
  );
}
