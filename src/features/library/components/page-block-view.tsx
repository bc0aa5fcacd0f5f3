import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';
import type { PageBlock } from '@/content/page-blocks';

import { getFontStyle } from '../text-size';
import { HighlightedText } from './highlighted-text';

const INDENT_WIDTH = 14;
const MAX_HANGING_MARKER_LENGTH = 7;
const MIN_CELL_WIDTH = 72;
/** A larger scale breaks words in a table of three columns. */
const MAX_CELL_FONT_SCALE = 1.2;

interface BlockProps<Block = PageBlock> {
  block: Block;
  keyTerms: string[];
  fontSize: number;
}

function Paragraph({
  block,
  keyTerms,
  fontSize,
}: BlockProps<Extract<PageBlock, { type: 'paragraph' }>>): ReactElement {
  const { marker, indentLevel, text } = block;
  const fontStyle = getFontStyle(fontSize);
  // A short marker such as "(a)" hangs beside its paragraph; an ACS code goes above it.
  const isHanging = (marker?.length ?? 0) <= MAX_HANGING_MARKER_LENGTH;
  return (
    <View
      className={cx('pb-3', isHanging && 'flex-row gap-1.5')}
      style={{ paddingLeft: indentLevel * INDENT_WIDTH }}
    >
      {marker ? (
        <Text
          weight="black"
          tone="primary"
          style={isHanging ? fontStyle : getFontStyle(fontSize - 2)}
        >
          <HighlightedText text={marker} keyTerms={keyTerms} />
        </Text>
      ) : null}
      <Text className={isHanging ? 'flex-1' : undefined} style={fontStyle}>
        <HighlightedText text={text} keyTerms={keyTerms} linksSections />
      </Text>
    </View>
  );
}

function TableRow({
  block,
  keyTerms,
  fontSize,
}: BlockProps<Extract<PageBlock, { type: 'tableRow' }>>): ReactElement {
  const { cells, isFirst, isLast } = block;
  const filledCells = cells.filter((cell) => cell !== '');
  const isSubheading = cells.length > 1 && filledCells.length === 1 && cells[0] !== '';
  const continuesRow = cells[0] === '';
  return (
    <View className={isLast ? 'pb-4' : undefined}>
      <View
        className={cx(
          'flex-row flex-wrap border-x-2 border-border px-1.5',
          isFirst || isSubheading ? 'bg-neutral-tint' : 'bg-card',
          isFirst ? 'rounded-t-button border-t-2 pt-2' : !continuesRow && 'border-t pt-2',
          isLast && 'rounded-b-button border-b-2',
        )}
      >
        {(isSubheading ? filledCells : cells).map((cell, index) => (
          <Text
            key={index}
            weight={isFirst || isSubheading ? 'extrabold' : 'semibold'}
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            className="flex-1 px-1.5 pb-2"
            style={{ fontSize: fontSize - 2, lineHeight: fontSize + 3, minWidth: MIN_CELL_WIDTH }}
          >
            <HighlightedText text={cell} keyTerms={keyTerms} />
          </Text>
        ))}
      </View>
    </View>
  );
}

export function PageBlockView({ block, keyTerms, fontSize }: BlockProps): ReactElement {
  const text = <HighlightedText text={block.text} keyTerms={keyTerms} />;
  switch (block.type) {
    case 'paragraph':
      return <Paragraph block={block} keyTerms={keyTerms} fontSize={fontSize} />;
    case 'tableRow':
      return <TableRow block={block} keyTerms={keyTerms} fontSize={fontSize} />;
    case 'heading':
      return (
        <Text
          role="heading"
          weight="black"
          className="pb-1.5 pt-2"
          style={getFontStyle(fontSize + 2)}
        >
          {text}
        </Text>
      );
    case 'caption':
      return (
        <Text weight="bold" tone="muted" className="pb-3" style={getFontStyle(fontSize - 2)}>
          {text}
        </Text>
      );
    case 'figureLabels':
      return (
        <View className="pb-3">
          <View className="gap-1 rounded-button bg-neutral-tint p-3">
            <Text variant="label" tone="muted">
              Text of a figure or table
            </Text>
            <Text tone="muted" style={getFontStyle(fontSize - 2)}>
              {text}
            </Text>
          </View>
        </View>
      );
  }
}
