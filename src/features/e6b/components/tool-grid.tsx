import { Fragment, type ReactElement } from 'react';

import { SectionLabel } from '@/components/section-label';
import { Tile } from '@/components/tile';
import { TileGrid } from '@/components/tile-grid';

import type { Tool } from '../tool';
import { TOOL_GROUPS } from '../catalog';

export function ToolGrid({ onSelect }: { onSelect: (tool: Tool) => void }): ReactElement {
  return (
    <>
      {TOOL_GROUPS.map(({ title, tone, tools }) => (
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
