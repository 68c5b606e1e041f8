import { memo, useEffect, useLayoutEffect, useRef, type ReactElement, type RefObject } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { useSessionFrame } from '../../../hooks/useSessionFrame';
import { useReplayStore } from '../../../store/useReplayStore';
import { Slide } from './Slide';
import type { SlideHandle } from './slideTypes';
import { useTable } from './tableContext';
import { TimingRow } from './TimingRow';

interface Props {
  car: string;
  place: number;
  maySlide: RefObject<boolean>;
}

/** The row is laid out in its new place at once; an offset carries it there from the old one. */
const SlidingRow = memo(function SlidingRow({ car, place, maySlide }: Props): ReactElement {
  const { rowHeight } = useTable().layout;
  const slide = useRef<SlideHandle>(null);
  const placed = useRef(place);
  useLayoutEffect(() => {
    const places = placed.current - place;
    placed.current = place;
    if (places !== 0 && maySlide.current) slide.current?.slideFrom(places * rowHeight);
  }, [place, rowHeight, maySlide]);
  return (
    <Slide ref={slide}>
      <TimingRow car={car} />
    </Slide>
  );
});

/** The rows in running order. They slide on an overtake, but not after a seek, nor under reduced motion. */
export const SlidingRows = memo(function SlidingRows(): ReactElement[] {
  const order = useSessionFrame(useShallow(({ lines }) => lines.map(({ driverNumber }) => driverNumber)));
  const reducedMotion = useReducedMotion();
  const maySlide = useRef(false);
  useEffect(
    () =>
      useReplayStore.subscribe((now, before) => {
        if (now.state !== before.state) maySlide.current = now.seeks === before.seeks && !reducedMotion;
      }),
    [reducedMotion],
  );
  return order.map((car, place) => <SlidingRow key={car} car={car} place={place} maySlide={maySlide} />);
});
