import { ScrollView, StyleSheet, View } from 'react-native';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { RevealContext, useRevealer } from '../hooks/useReveal';
import { SPACE } from '../theme';
import ScreenFrame from './ScreenFrame';
import Unloaded, { hasAnswer } from './Unloaded';

/**
 * A scrolling screen of cards. Given a `query`, it shows the loading, offline and error states itself, and `children`
 * and `footer` may be `data => …`, called once there is an answer.
 */
const Page = ({
  header,
  query,
  onRefresh = query?.refetch,
  footer,
  children,
}) => {
  const { scroller, content, reveal } = useRevealer();
  const refreshControl = usePullToRefresh(onRefresh);
  const isReady = hasAnswer(query);
  const draw = part =>
    typeof part === 'function' ? part(query.currentData) : part;
  return (
    <ScreenFrame header={header} query={query} footer={isReady && draw(footer)}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      >
        <View ref={content} collapsable={false} style={styles.content}>
          <RevealContext value={reveal}>
            {isReady ? draw(children) : <Unloaded query={query} />}
          </RevealContext>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  content: {
    gap: SPACE.gap,
    paddingHorizontal: SPACE.page,
    paddingTop: SPACE.gap,
    paddingBottom: 24,
  },
});

export default Page;
