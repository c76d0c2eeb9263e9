import Column from '../../components/Column';
import Divider from '../../components/Divider';
import PersonRow from '../../components/PersonRow';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import DeleteOrReport from './DeleteOrReport';

const CommentRow = ({ comment }) => (
  <>
    <Column>
      <Row>
        <Column fill>
          <PersonRow
            person={comment.author}
            subtitle={useFormat().ago(comment.createdAt)}
            right={false}
          />
        </Column>
        <DeleteOrReport type="comment" item={comment} />
      </Row>
      <Text selectable>{comment.text}</Text>
    </Column>
    <Divider />
  </>
);

export default CommentRow;
