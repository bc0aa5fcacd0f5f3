import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/components/text';
import { illustrationColors as colors } from '@/theme/illustration-colors';

/** One line of lettering on the panel, whose slots cannot grow with the system text size. */
export function Placard({
  color = colors.panelLabel,
  ...textProps
}: TextProps & { color?: string }): ReactElement {
  return (
    <Text
      variant="small"
      weight="extrabold"
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}
      style={{ color, lineHeight: 14 }}
      {...textProps}
    />
  );
}
