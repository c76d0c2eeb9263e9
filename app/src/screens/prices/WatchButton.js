import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import { useAsUser, useUser } from '../../hooks/useUser';
import { useWatchesQuery } from '../../store/crops';
import WatchSheet from './WatchSheet';

/** The star in a crop's header, filled while she watches it. */
const WatchButton = ({ cropId, ...shown }) => {
  const { t } = useTranslation();
  const asUser = useAsUser();
  const [isOpen, setIsOpen] = useState(false);
  const { currentData, isLoading } = useWatchesQuery(undefined, {
    skip: !useUser(),
  });
  const watch = currentData?.items.find(each => each.cropId === cropId);
  return (
    <>
      <IconButton
        onHeader
        icon={watch ? 'star' : 'star-outline'}
        label={t(watch ? 'prices.watch.edit' : 'prices.watch.start')}
        onPress={() => asUser(() => setIsOpen(true))}
      />
      {isOpen && !isLoading && (
        <WatchSheet
          cropId={cropId}
          watch={watch}
          {...shown}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default WatchButton;
