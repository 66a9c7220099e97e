import { Children, useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

interface Props {
  index: number;
  onSwipe: (index: number) => void;
}

/** Its children side by side, each as wide as itself, paged by a swipe or by `index`. */
export function Pager({ index, onSwipe, children }: PropsWithChildren<Props>) {
  const scrollView = useRef<ScrollView>(null);
  const [width, setWidth] = useState(useWindowDimensions().width);
  const restingIndex = useRef(index);
  // Pages that glide past on the way to a chosen one were not swiped to.
  const isGliding = useRef(false);

  useEffect(() => {
    if (restingIndex.current !== index) {
      isGliding.current = true;
      scrollView.current?.scrollTo({ x: index * width });
    }
  }, [index, width]);

  function follow(offset: number) {
    restingIndex.current = Math.round(offset / width);
    if (restingIndex.current === index) {
      isGliding.current = false;
    } else if (!isGliding.current) {
      onSwipe(restingIndex.current);
    }
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      pagingEnabled
      bounces={false}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      // A covered screen can report no width, which must not fold the pages away.
      onLayout={event => setWidth(event.nativeEvent.layout.width || width)}
      onScrollBeginDrag={() => (isGliding.current = false)}
      onScroll={event => follow(event.nativeEvent.contentOffset.x)}
    >
      {Children.map(children, (page, pageIndex) => (
        <View aria-hidden={pageIndex !== index} style={[styles.page, { width }]}>
          {page}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { height: '100%' },
});
