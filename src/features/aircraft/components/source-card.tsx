import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import type { SourceGrade } from '@/content/aircraft-schema';

import { SOURCE_GRADES } from '../source-grades';

interface SourceCardProps {
  grade: SourceGrade;
  title: string;
  notes: readonly string[];
}

export function SourceCard({ grade, title, notes }: SourceCardProps): ReactElement {
  return (
    <Card padding="compact" className="gap-2">
      <View className="flex-row items-center justify-between">
        <Text variant="label" tone="muted">
          Source
        </Text>
        <Pill {...SOURCE_GRADES[grade]} />
      </View>
      <Text variant="caption" weight="bold">
        {title}
      </Text>
      {notes.map((note) => (
        <Text key={note} variant="caption" tone="muted">
          {note}
        </Text>
      ))}
      <Notice
        tone="warning"
        message="For training only, and not checked by an instructor. The handbook in your aircraft governs."
      />
    </Card>
  );
}
