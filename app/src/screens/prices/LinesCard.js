import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Divider from '../../components/Divider';

/** A titled card of ruled lines, of which the first `limit` show until she asks for all. Nothing when it has none. */
const LinesCard = ({ title, items, limit = Infinity, renderItem }) => {
  const { t } = useTranslation();
  const [isWhole, setIsWhole] = useState(false);
  if (items.length === 0) return null;
  // A button that hides one line would take as much room as the line.
  const isCut = !isWhole && items.length > limit + 1;
  return (
    <Card title={title} gap={10}>
      {(isCut ? items.slice(0, limit) : items).map(item => (
        <Fragment key={item.id}>
          <Divider />
          {renderItem(item)}
        </Fragment>
      ))}
      {isCut && (
        <Button
          small
          kind="secondary"
          icon="chevron-down"
          label={t('prices.seeMore', { count: items.length - limit })}
          onPress={() => setIsWhole(true)}
        />
      )}
    </Card>
  );
};

export default LinesCard;
