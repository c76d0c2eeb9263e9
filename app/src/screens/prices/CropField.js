import { weakMapMemoize } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import SearchField from '../../components/form/SearchField';
import Loaded from '../../components/Loaded';
import { useCrops, useCropSearch, useLoadedCrops } from '../../hooks/useCrops';

/** Chooses a crop's id, in the form's `cropId` unless it is given a `value` of its own. */
const CropField = ({ label, optional, ...binding }) => {
  const { t } = useTranslation();
  const query = useLoadedCrops();
  const { crops, nameOf } = useCrops();
  const searchCrops = useCropSearch(crops);

  // A first letter finds half of the crops, which share a few categories.
  const categoryName = weakMapMemoize(id => t(`prices.categories.${id}`));
  const search = text => [
    ...(optional && text === ''
      ? [{ value: '', label: t('prices.noCrop') }]
      : []),
    ...searchCrops(text).map(crop => ({
      value: crop.id,
      label: nameOf(crop.id),
      detail: categoryName(crop.category),
    })),
  ];

  return (
    <Loaded query={query}>
      {() => (
        <SearchField
          name={'value' in binding ? undefined : 'cropId'}
          label={label ?? t('prices.crop')}
          optional={optional}
          placeholder={t('prices.search')}
          searchLabel={t('prices.search')}
          textOf={nameOf}
          search={search}
          {...binding}
        />
      )}
    </Loaded>
  );
};

export default CropField;
