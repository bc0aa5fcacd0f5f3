import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Calculator from 'lucide-react-native/icons/calculator';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';

import type { Tool } from '../tool';
import { ToolGrid } from './tool-grid';
import { ToolView } from './tool-view';

/** A header button that opens the E6B as a sheet, at the tool that was last open. */
export function E6bButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [tool, setTool] = useState<Tool>();
  const header = (
    <View className="flex-row items-center gap-1">
      {tool && (
        <IconButton
          icon={ArrowLeft}
          label="All tools"
          className="-ml-2.5"
          onPress={() => setTool(undefined)}
        />
      )}
      <Text role="heading" variant="heading" className="flex-1">
        {tool?.title ?? 'E6B'}
      </Text>
      <IconButton icon={X} label="Close E6B" className="-mr-2.5" onPress={() => setIsOpen(false)} />
    </View>
  );
  return (
    <>
      <IconButton icon={Calculator} label="Open E6B" onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} header={header} scroll={false} onClose={() => setIsOpen(false)}>
        <ScrollView
          key={tool?.id}
          keyboardShouldPersistTaps="handled"
          style={{ flex: 1, marginHorizontal: -16 }}
          contentContainerStyle={{ gap: 12, paddingHorizontal: 16 }}
        >
          {tool ? <ToolView tool={tool} /> : <ToolGrid onSelect={setTool} />}
        </ScrollView>
      </Sheet>
    </>
  );
}
