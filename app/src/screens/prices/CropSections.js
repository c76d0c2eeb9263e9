import { CROP_CATEGORIES } from '@feria/domain/cropCategories';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Chips from '../../components/Chips';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import SectionTitle from '../../components/SectionTitle';
import { dotted } from '../../i18n/dotted';
import CropLine from './CropLine';
import OutdatedNotice from './OutdatedNotice';

/** The crops of a `list` of usePriceList, or those of one category, under headings and a `notice`. */
const CropSections = ({ list, notice, category, onCategory }) => {
  const { t } = useTranslation();
  const province = list.provinceName;

  const isShown = crop => !category || crop.category === category;
  const rows = list.sections.flatMap(({ id, members }) =>
    members.some(isShown)
      ? [{ type: 'heading', id }, ...members.filter(isShown)]
      : [],
  );

  const renderRow = useCallback(
    row =>
      row.type === 'heading' ? (
        <SectionTitle>
          {t(`prices.sections.${row.id}`, { province })}
        </SectionTitle>
      ) : (
        <CropLine as={Card} crop={row} />
      ),
    [t, province],
  );

  const top = list.crops.length > 0 && (
    <>
      <Chips
        scroll
        label={t('prices.category')}
        options={[null, ...CROP_CATEGORIES].map(value => ({
          value,
          label: t(`prices.categories.${value ?? 'all'}`),
        }))}
        value={category}
        onChange={onCategory}
      />
      {notice}
      <OutdatedNotice crops={list.crops.filter(isShown)} />
    </>
  );

  return (
    <List
      query={list.query}
      items={rows}
      renderItem={renderRow}
      listKey={dotted(category, province)}
      top={top}
      empty={
        <EmptyState
          title={t('prices.noPrices')}
          text={t('prices.noPricesHint')}
        />
      }
    />
  );
};

export default CropSections;
