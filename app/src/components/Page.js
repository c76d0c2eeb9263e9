import { StyleSheet } from 'react-native';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { SPACE } from '../theme';
import ScreenFrame from './ScreenFrame';
import Scroller from './Scroller';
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
  const refreshControl = usePullToRefresh(onRefresh);
  const isReady = hasAnswer(query);
  const draw = part =>
    typeof part === 'function' ? part(query.currentData) : part;
  return (
    <ScreenFrame header={header} query={query} footer={isReady && draw(footer)}>
      <Scroller
        tabIndex={0}
        refreshControl={refreshControl}
        contentStyle={styles.content}
      >
        {isReady ? draw(children) : <Unloaded query={query} />}
      </Scroller>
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
