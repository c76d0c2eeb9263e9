import { useTranslation } from 'react-i18next';
import Button from './Button';

/** The foot of a paged list: loads the next page, or tries it again after a failure. */
const MoreItems = ({ query, label }) => {
  const { t } = useTranslation();
  if (!query?.hasNextPage) return null;
  return (
    <Button
      kind="quiet"
      small
      label={label ?? t('common.seeMore')}
      busy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
};

export default MoreItems;
