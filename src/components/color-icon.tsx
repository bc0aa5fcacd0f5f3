import { iconSvgs, type ColorIconName } from '@generated/icons';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { parse, SvgAst, type JsxAST } from 'react-native-svg';

export type { ColorIconName };

const astCache = new Map<ColorIconName, JsxAST | null>();

function getIconAst(name: ColorIconName): JsxAST | null {
  if (!astCache.has(name)) {
    const svg = iconSvgs[name];
    if (!svg) console.error(`Icon "${name}" is not generated; run "npm run build:assets".`);
    astCache.set(name, svg ? parse(svg) : null);
  }
  return astCache.get(name) ?? null;
}

/** Narrows an `icon` value from content/, which the icon generator has already validated. */
export function parseColorIconName(name: string): ColorIconName {
  if (!(name in iconSvgs)) {
    throw new Error(`Icon "${name}" is not generated; run "npm run build:assets".`);
  }
  return name as ColorIconName;
}

interface ColorIconProps {
  name: ColorIconName;
  size?: number;
}

/** A decorative icon from Fluent Emoji Flat. `name` must appear as a literal in src/ or content/. */
export const ColorIcon = memo(function ColorIcon({
  name,
  size = 24,
}: ColorIconProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <SvgAst ast={getIconAst(name)} override={{ width: size, height: size }} />
    </View>
  );
});
