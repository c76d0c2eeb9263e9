import Chip from '../Chip';
import Row from '../Row';

/** What she may have meant, under a field that cannot take what she typed. */
const Suggestions = ({ texts, onChoose }) => (
  <Row wrap>
    {texts.map(text => (
      <Chip
        key={text}
        role="button"
        label={text}
        onPress={() => onChoose(text)}
      />
    ))}
  </Row>
);

export default Suggestions;
