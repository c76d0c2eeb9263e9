import { Fragment, useEffect, useRef, useState } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { SPACE } from '../../theme';
import { useSearchText } from './SearchScope';

const UNSCROLLED = { text: null, screens: 1 };

/** The only part of a MatchList that a letter draws again. */
const Matches = ({ search, renderTop, renderItem, countFor, onShown }) => {
  const text = useSearchText();
  const items = search(text);
  useEffect(() => {
    onShown(text);
  }, [onShown, text]);
  return (
    <>
      {renderTop(items)}
      {items.slice(0, countFor(text)).map((item, place) => (
        <Fragment key={place}>{renderItem(item)}</Fragment>
      ))}
    </>
  );
};

/**
 * The items that `search(text)` finds, under `renderTop(items)`. Rows are at least `leastRowHeight` high, are drawn only
 * as far down as she has looked, and are reused for the next letter's items, so they must keep no state of their own.
 * FlashList measures its rows again whenever they change, which on a slow phone takes longer than a keystroke may.
 */
const MatchList = ({ leastRowHeight, style, ...props }) => {
  const scroller = useRef(null);
  const shownText = useRef(null);
  const [height, setHeight] = useState(useWindowDimensions().height);
  const [reach, setReach] = useState(UNSCROLLED);
  const screensFor = text => (reach.text === text ? reach : UNSCROLLED).screens;
  // One row more than fits, so that there is always something to scroll to.
  const countFor = text =>
    Math.floor((screensFor(text) * height - SPACE.gap) / leastRowHeight) + 1;

  const drawAhead = ({ nativeEvent: { contentOffset } }) => {
    const text = shownText.current;
    const needed = Math.ceil(contentOffset.y / height) + 2;
    if (contentOffset.y > 0 && needed > screensFor(text))
      setReach({ text, screens: needed });
  };

  const startFromTop = text => {
    shownText.current = text;
    if (reach === UNSCROLLED || reach.text === text) return;
    scroller.current.scrollTo({ y: 0, animated: false });
    setReach(UNSCROLLED);
  };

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
      contentContainerStyle={[styles.rows, style]}
    >
      <Matches {...props} countFor={countFor} onShown={startFromTop} />
    </ScrollView>
  );
};

const styles = StyleSheet.create({ rows: { paddingVertical: SPACE.gap } });

export default MatchList;
