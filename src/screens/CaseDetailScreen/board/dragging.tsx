import { createContext, useMemo, useState, type PropsWithChildren } from 'react';
import { useWindowDimensions, type ViewProps } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useProvided } from '../../../contexts/useProvided';
import { sizes, spacing } from '../../../styles/spacing';
import { durations } from '../../../styles/theme';

interface Drag {
  from: number;
  to: number;
  offset: number;
}

const DragContext = createContext<{ drag: SharedValue<Drag | null>; cardCount: number } | null>(
  null,
);

export function DragProvider({ cardCount, children }: PropsWithChildren<{ cardCount: number }>) {
  const drag = useSharedValue<Drag | null>(null);
  const value = useMemo(() => ({ drag, cardCount }), [drag, cardCount]);
  return <DragContext value={value}>{children}</DragContext>;
}

/** All cards are equally high, so that a distance dragged is a number of places. */
export function useCardHeight(): number {
  return sizes.boardCard * Math.max(1, useWindowDimensions().fontScale);
}

const usePlaceHeight = () => useCardHeight() + spacing.medium;

/** A list cell that follows the finger, or slides aside for the card that does. */
export function SlidingCell({ index, style, ...cell }: ViewProps & { index: number }) {
  const { drag } = useProvided(DragContext);
  const placeHeight = usePlaceHeight();

  const sliding = useAnimatedStyle(() => {
    const current = drag.get();
    if (current === null || current.from === index) {
      return { zIndex: current ? 1 : 0, transform: [{ translateY: current?.offset ?? 0 }] };
    }
    const { from, to } = current;
    const isPassed = index >= Math.min(from, to) && index <= Math.max(from, to);
    const shift = isPassed ? Math.sign(from - to) * placeHeight : 0;
    return {
      zIndex: 0,
      transform: [{ translateY: withTiming(shift, { duration: durations.transition }) }],
    };
  });

  return <Animated.View {...cell} style={[style, sliding]} />;
}

export function useDragGesture(from: number, moveTo: (index: number) => Promise<unknown>) {
  const { drag, cardCount } = useProvided(DragContext);
  const placeHeight = usePlaceHeight();
  const [isLifted, setIsLifted] = useState(false);

  // The cards hold their dragged places until the move is saved, so that nothing jumps back.
  async function drop(to: number) {
    if (to !== from) {
      await moveTo(to);
    }
    drag.set(null);
    setIsLifted(false);
  }

  const gesture = usePanGesture({
    // Any later, and the list would take the finger for a scroll.
    minDistance: 1,
    onActivate() {
      'worklet';
      scheduleOnRN(setIsLifted, true);
    },
    onUpdate({ translationY: offset }) {
      'worklet';
      drag.set({
        from,
        offset,
        to: clamp(from + Math.round(offset / placeHeight), 0, cardCount - 1),
      });
    },
    onDeactivate({ canceled }) {
      'worklet';
      scheduleOnRN(drop, canceled ? from : (drag.get()?.to ?? from));
    },
  });

  return { gesture, isLifted };
}
