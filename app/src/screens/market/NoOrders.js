import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import { useSearch } from '../../components/search/SearchScope';

/** Offers to drop the searched words, and with `onClear` the filters. */
const NoOrders = ({ onClear }) => {
  const { t } = useTranslation();
  const { setText } = useSearch();
  const clear = () => {
    onClear();
    setText(null);
  };
  return (
    <EmptyState
      title={t('market.empty.title')}
      text={t('market.empty.text')}
      action={{ label: t('market.empty.clear'), onPress: clear }}
    />
  );
};

export default NoOrders;
