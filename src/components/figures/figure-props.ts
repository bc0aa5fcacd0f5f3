import type { Figure } from '@/content/figure-schema';

/** The fields of the figure with the given `type`. */
export type FigureProps<Type extends Figure['type']> = Omit<
  Extract<Figure, { type: Type }>,
  'type'
>;
