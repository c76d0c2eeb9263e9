import Button from '../../components/Button';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { showToast } from '../../components/ToastHost';
import { linkTo } from '../../navigation/links';
import { shareText } from '../../services/share';
import { useDealTexts } from './useDealTexts';

/** A closed app hears nothing, so the owner gets a message to send by the chat that they already use. */
const Nudge = ({ deal }) => {
  const { say } = useDealTexts(deal);
  const message = say('nudge.message', {
    link: linkTo('Deal', { completionId: deal.id }),
  });
  const send = async () => {
    if ((await shareText(message)) === 'copied')
      showToast(say('nudge.copied'), 'good');
  };
  return (
    <Card title={say('nudge.title')}>
      <Text variant="caption" color="soft">
        {say('nudge.text')}
      </Text>
      <Card inset>
        <Text selectable>{message}</Text>
      </Card>
      <Button
        icon="paper-plane-outline"
        label={say('nudge.button')}
        onPress={send}
      />
    </Card>
  );
};

export default Nudge;
