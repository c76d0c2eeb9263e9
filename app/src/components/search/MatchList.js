import { Fragment, useEffect, useRef, useState } from 'react';
import { Keyboard, ScrollView, useWindowDimensions } from 'react-native';
import { useSearch } from './SearchScope';

const UNSCROLLED = { text: null, screens: 1 };

/**
 * What a search finds, under `top`. Rows are at least `leastRowHeight` high, are drawn only as far down as she has
 * looked, and are reused for the next letter's `items`, so they must keep no state of their own.
 * FlashList measures its rows again whenever they change, which on a slow phone takes longer than a keystroke may.
 */
const MatchList = ({ items, renderItem, leastRowHeight, top, style }) => {
  const { text } = useSearch();
  const scroller = useRef(null);
  const [height, setHeight] = useState(useWindowDimensions().height);
  const [reach, setReach] = useState(UNSCROLLED);
  const { screens } = reach.text === text ? reach : UNSCROLLED;
  // One row more than fits, so that there is always something to scroll to.
  const count = Math.floor((screens * height) / leastRowHeight) + 1;

  const drawAhead = ({ nativeEvent: { contentOffset } }) => {
    const needed = Math.ceil(contentOffset.y / height) + 2;
    if (contentOffset.y > 0 && needed > screens)
      setReach({ text, screens: needed });
  };

  useEffect(() => {
    if (reach === UNSCROLLED || reach.text === text) return;
    scroller.current.scrollTo({ y: 0, animated: false });
    setReach(UNSCROLLED);
  }, [reach, text]);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      onScroll={drawAhead}
      scrollEventThrottle={50}
      // A screen under another may be given no height.
      onLayout={({ nativeEvent }) =>
        setHeight(nativeEvent.layout.height || height)
      }
      contentContainerStyle={style}
    >
      {top}
      {items.slice(0, count).map((item, place) => (
        <Fragment key={place}>{renderItem(item)}</Fragment>
      ))}
    </ScrollView>
  );
};

export default MatchList;
