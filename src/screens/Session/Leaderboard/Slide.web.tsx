import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { SLIDE_MS, type SlideProps } from './slideTypes';

const SLIDE = { duration: SLIDE_MS, easing: 'ease-out' };

/** The browser runs the animation; `Animated` would render at every frame here. */
export function Slide({ ref, children }: SlideProps): ReactElement {
  const element = useRef<HTMLDivElement>(null);
  useImperativeHandle(
    ref,
    () => ({ slideFrom: (y) => element.current?.animate({ transform: [`translateY(${y}px)`, 'none'] }, SLIDE) }),
    [],
  );
  return <div ref={element}>{children}</div>;
}
