import { cx } from 'class-variance-authority';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Slider } from '@/components/slider';
import { Text } from '@/components/text';
import type { FlightPhase } from '@/content/flight-schema';

import type { Playback } from './use-playback';

interface PlaybackControlsProps {
  phases: FlightPhase[];
  playback: Playback;
}

export function PlaybackControls({ phases, playback }: PlaybackControlsProps): ReactElement {
  const { progress, phaseIndex, isPlaying, speed } = playback;
  const phase = phases[phaseIndex];
  return (
    <View className="gap-1 px-3 pb-3 pt-2">
      <View className="flex-row items-center gap-2">
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={isPlaying ? 'Pause' : 'Play'}
          variant="filled"
          tone="primary"
          onPress={playback.togglePlaying}
        />
        <View className="flex-1">
          <Slider
            label="Position in the maneuver"
            value={progress}
            onSlidingStart={playback.pause}
          />
          {/* The inset is the radius of the slider's thumb. */}
          <View className="pointer-events-none absolute inset-x-3.5 bottom-0">
            {phases.slice(1).map(({ title, startProgress }) => (
              <View
                key={title}
                className="absolute bottom-0 -ml-px h-1.5 w-0.5 rounded-full bg-muted"
                style={{ left: `${startProgress * 100}%` }}
              />
            ))}
          </View>
        </View>
        <Pressable
          role="button"
          aria-label={`Speed, ${speed} times`}
          onPress={playback.cycleSpeed}
          className="h-11 min-w-12 items-center justify-center rounded-button bg-primary-tint px-1 active:opacity-60"
        >
          <Text variant="caption" weight="extrabold" tone="primary">
            {speed}×
          </Text>
        </Pressable>
      </View>
      <View className="flex-row gap-1">
        {phases.map(({ title }, index) => (
          <Pressable
            key={title}
            role="button"
            aria-label={`Phase ${index + 1}, ${title}`}
            aria-selected={index === phaseIndex}
            onPress={() => playback.seekToPhase(index)}
            className="h-11 flex-1 justify-center active:opacity-60"
          >
            <View
              className={cx(
                'items-center rounded-full py-1',
                index === phaseIndex ? 'bg-magenta' : 'bg-track',
              )}
            >
              <Text
                variant="small"
                weight="extrabold"
                onFill={index === phaseIndex ? 'magenta' : undefined}
              >
                {index + 1}
              </Text>
            </View>
          </Pressable>
        ))}
      </View>
      {/* Tall enough for most captions, so that the page does not jump between phases. */}
      <View aria-live="polite" className="min-h-[66px]">
        <Text variant="subheading">{phase?.title}</Text>
        <Text variant="caption" tone="muted">
          {phase?.caption}
        </Text>
      </View>
    </View>
  );
}
