import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import MatchList from '../../components/search/MatchList';
import { useSearch } from '../../components/search/SearchScope';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useCropSearch } from '../../hooks/useCrops';
import { SPACE } from '../../theme';
import CropLine from './CropLine';
import OutdatedNotice from './OutdatedNotice';

// A card of three lines in the smallest system text, and the gap under it.
const LEAST_ROW_HEIGHT = 100;

const renderCrop = crop => <CropLine as={Card} crop={crop} />;

/** The `crops` that the search finds, closest first, under a `notice`. */
const CropMatches = ({ crops, notice }) => {
  const { t } = useTranslation();
  const { text, setText } = useSearch();
  const found = useCropSearch(crops)(text);
  const close = useCallback(() => setText(null), [setText]);
  useAndroidBack(close);

  const top =
    found.length > 0 ? (
      <>
        {notice}
        <OutdatedNotice crops={found} />
      </>
    ) : (
      <EmptyState
        icon="search-outline"
        title={t('prices.noMatch', { text: text.trim() })}
        text={t('prices.noMatchHint')}
        action={{ label: t('prices.seeAllCrops'), onPress: close }}
      />
    );
  return (
    <MatchList
      items={found}
      renderItem={renderCrop}
      leastRowHeight={LEAST_ROW_HEIGHT}
      top={top}
      style={styles.list}
    />
  );
};

const styles = StyleSheet.create({
  list: {
    gap: SPACE.gap,
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.gap,
  },
});

export default CropMatches;
