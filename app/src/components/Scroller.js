import { ScrollView, View } from 'react-native';
import { RevealContext, useRevealer } from '../hooks/useReveal';

/** The scrolling body of a page or a sheet. It keeps the field being typed in above the keyboard. */
const Scroller = ({ contentStyle, children, ...props }) => {
  const revealer = useRevealer();
  return (
    <ScrollView
      ref={revealer.scroller}
      keyboardShouldPersistTaps="handled"
      // Android makes room only after it has announced the keyboard, and until then the last field cannot rise.
      onLayout={revealer.clearKeyboard}
      {...props}
    >
      <View ref={revealer.content} collapsable={false} style={contentStyle}>
        <RevealContext value={revealer}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
};

export default Scroller;
