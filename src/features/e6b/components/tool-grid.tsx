import { Fragment, type ReactElement } from 'react';

import { useDeferredItems } from '@/components/deferred-content';
import { SectionLabel } from '@/components/section-label';
import { Tile } from '@/components/tile';
import { TileGrid } from '@/components/tile-grid';

import type { Tool } from '../tool';
import { TOOL_GROUPS } from '../catalog';

/** The groups that start within the height of a phone screen. */
const INITIAL_GROUP_COUNT = 2;

export function ToolGrid({ onSelect }: { onSelect: (tool: Tool) => void }): ReactElement {
  const groups = useDeferredItems(TOOL_GROUPS, INITIAL_GROUP_COUNT);
  return (
    <>
      {groups.map(({ title, tone, tools }) => (
        <Fragment key={title}>
          <SectionLabel title={title} />
          <TileGrid>
            {tools.map((tool) => (
              <Tile
                key={tool.id}
                title={tool.title}
                icon={tool.icon}
                tone={tone}
                onPress={() => onSelect(tool)}
              />
            ))}
          </TileGrid>
        </Fragment>
      ))}
    </>
  );
}
