import { useTranslation } from 'react-i18next';
import { useCrops } from '../../hooks/useCrops';
import CropLine from './CropLine';
import LinesCard from './LinesCard';

/** The other crops of a crop's family. */
const Varieties = ({ cropId }) => {
  const { t } = useTranslation();
  const { crops, cropById } = useCrops();
  const family = cropById(cropId)?.family;
  return (
    <LinesCard
      title={t('prices.varieties')}
      items={crops.filter(
        crop =>
          crop.family === family && crop.id !== cropId && crop.sourceSeries,
      )}
      limit={3}
      renderItem={crop => <CropLine crop={crop} />}
    />
  );
};

export default Varieties;
