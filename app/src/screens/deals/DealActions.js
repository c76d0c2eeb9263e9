import { actionsFor } from '@feria/domain/orderStates';
import { useState } from 'react';
import Button from '../../components/Button';
import { showDialog } from '../../components/DialogHost';
import Row from '../../components/Row';
import { useAction } from '../../hooks/useAction';
import { useAnswerDealMutation } from '../../store/deals';
import { useDealTexts } from './useDealTexts';

const LOOKS = {
  confirm: { kind: 'primary', icon: 'checkmark', tone: 'good' },
  decline: { kind: 'danger', icon: 'close', tone: 'bad' },
  withdraw: { kind: 'secondary', icon: 'arrow-undo-outline', tone: 'plain' },
};

/** The answers that the order's table of states allows her on a waiting deal. Each asks before it acts. */
const DealActions = ({ deal, small, onAnswered }) => {
  const { say } = useDealTexts(deal);
  const [answer, isBusy] = useAction(useAnswerDealMutation);
  const [chosen, setChosen] = useState(null);

  const choose = async action => {
    const isSure = await showDialog({
      ...LOOKS[action],
      title: say(`${action}.question`),
      text: say(`${action}.text`),
      confirmLabel: say(`${action}.yes`),
    });
    if (!isSure) return;
    setChosen(action);
    if (await answer({ id: deal.id, action })) onAnswered?.();
  };

  return (
    <Row wrap>
      {actionsFor('pending_completion', deal.role)
        .filter(action => action in LOOKS)
        .map(action => (
          <Button
            key={action}
            grow
            small={small}
            kind={LOOKS[action].kind}
            icon={LOOKS[action].icon}
            label={say(`${action}.button`)}
            busy={isBusy && action === chosen}
            disabled={isBusy && action !== chosen}
            onPress={() => choose(action)}
          />
        ))}
    </Row>
  );
};

export default DealActions;
