import List from './List';
import ScreenFrame from './ScreenFrame';

/** A screen that is one long List. */
const ListPage = ({ header, footer, floating, ...list }) => (
  <ScreenFrame
    header={header}
    query={list.query}
    footer={footer}
    floating={floating}
  >
    <List {...list} isUnderButton={Boolean(floating)} />
  </ScreenFrame>
);

export default ListPage;
