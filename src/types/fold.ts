/** The fold of an open foldable, in points from the window's top left corner. */
export interface Fold {
  /** The way that the hinge runs: vertical in a book, horizontal in a laptop. */
  axis: 'vertical' | 'horizontal';
  offset: number;
  /** What the hinge hides; 0 on one continuous screen. */
  thickness: number;
  /** Half open, as against flat. */
  bent: boolean;
}
