import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import type { PickedFile } from '@/services/file-picker';

interface SelectedFilesProps {
  files: readonly PickedFile[];
  onRemove: (fileIndex: number) => void;
}

function formatSize(sizeBytes: number): string {
  const sizeKb = sizeBytes / 1024;
  return sizeKb < 1000 ? `${Math.ceil(sizeKb)} KB` : `${(sizeKb / 1024).toFixed(1)} MB`;
}

export function SelectedFiles({ files, onRemove }: SelectedFilesProps): ReactElement {
  return (
    <ListGroup>
      {files.map(({ uri, name, mimeType, sizeBytes }, index) => {
        const isPhoto = mimeType.startsWith('image/');
        const title = isPhoto ? `Photo ${index + 1}` : name;
        const thumbnail = (
          <View className="overflow-hidden rounded-lg border-2 border-border">
            <Image source={{ uri }} style={{ width: 44, height: 56 }} />
          </View>
        );
        return (
          <ListRow
            key={`${index}/${uri}`}
            variant="plain"
            icon="page-facing-up"
            leading={isPhoto ? thumbnail : undefined}
            title={title}
            subtitle={formatSize(sizeBytes)}
            trailing={
              <IconButton icon={X} label={`Remove ${title}`} onPress={() => onRemove(index)} />
            }
          />
        );
      })}
    </ListGroup>
  );
}
