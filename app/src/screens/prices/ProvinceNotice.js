import { isLocal } from '@feria/domain/priceSeries';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';

const noticeFor = ({ query, province, isBehind, crops }) => {
  if (isBehind) return query.isFetching ? 'loading' : 'behind';
  if (!province) return 'unchosen';
  return crops.some(crop => isLocal(crop, province)) ? null : 'unpriced';
};

/** Says so when a `list` of usePriceList does not open on her own province's prices. Only with `onChoose` does it invite her to choose one. */
const ProvinceNotice = ({ list, onChoose }) => {
  const { t } = useTranslation();
  const notice = noticeFor(list);
  if (notice === 'unchosen' && !onChoose) return null;
  const choose = { label: t('common.choose'), onPress: onChoose };
  return (
    notice && (
      <Banner
        tone="plain"
        icon="location-outline"
        text={t(`prices.notices.${notice}`, { province: list.provinceName })}
        action={notice === 'unchosen' && choose}
      />
    )
  );
};

export default ProvinceNotice;
