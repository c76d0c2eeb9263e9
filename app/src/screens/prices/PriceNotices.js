import { provinceByCode } from '@feria/domain/places';
import { isOutdated } from '@feria/domain/prices';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';

const provinceNotice = ({ query, province, isBehind, hasLocalPrices }) => {
  if (isBehind) return query.isFetching ? 'loading' : 'behind';
  if (!province) return 'unchosen';
  return hasLocalPrices ? null : 'unpriced';
};

/** What to know before reading a `list` of usePriceList: whose prices these are, and what the clock means. */
const PriceNotices = ({ list, onChooseProvince }) => {
  const { t } = useTranslation();
  const notice = provinceNotice(list);
  const province = provinceByCode(list.province)?.name ?? 'Ecuador';
  const choose = { label: t('common.choose'), onPress: onChooseProvince };
  const now = Date.now();
  return (
    <>
      {notice && (
        <Banner
          tone="plain"
          icon="location-outline"
          text={t(`prices.notices.${notice}`, { province })}
          action={notice === 'unchosen' && choose}
        />
      )}
      {list.rows.some(
        row => row.latestDate && isOutdated(row.latestDate, now),
      ) && <Banner icon="time-outline" text={t('prices.notices.outdated')} />}
    </>
  );
};

export default PriceNotices;
