import { cropName } from '@feria/domain/cropSearch';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../i18n/dotted';
import PriceLine from './PriceLine';
import { useSeriesText } from './useSeriesText';

/** A listed crop with its headline price. It opens the very series that it shows. */
const CropLine = ({ crop, ...props }) => {
  const navigation = useNavigation();
  const { language } = useFormat();
  const text = useSeriesText();
  return (
    <PriceLine
      title={cropName(crop, language)}
      detail={text.where(crop)}
      note={dotted(text.period(crop), text.publisher(crop))}
      series={crop}
      unit={crop.unit}
      onPress={() =>
        navigation.push('Crop', {
          cropId: crop.id,
          seriesId: crop.sourceSeries,
        })
      }
      {...props}
    />
  );
};

export default memo(CropLine);
