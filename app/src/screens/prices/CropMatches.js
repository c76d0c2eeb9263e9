import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import { useFontScale } from '../../components/scalable';
import MatchList from '../../components/search/MatchList';
import { useSearch, useSearchText } from '../../components/search/SearchScope';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useCropSearch } from '../../hooks/useCrops';
import { SPACE } from '../../theme';
import CropLine from './CropLine';
import OutdatedNotice from './OutdatedNotice';

// A card's three lines at the usual text size, and its padding, border and gap.
const LINES_HEIGHT = 60;
const FRAME_HEIGHT = 50;

const renderCrop = crop => <CropLine as={Card} crop={crop} />;

const NoMatch = ({ onClose }) => {
  const { t } = useTranslation();
  const text = useSearchText();
  return (
    <EmptyState
      icon="search-outline"
      title={t('prices.noMatch', { text: text.trim() })}
      text={t('prices.noMatchHint')}
      action={{ label: t('prices.seeAllCrops'), onPress: onClose }}
    />
  );
};

/** The `crops` that the search finds, closest first, under a `notice`. */
const CropMatches = ({ crops, notice }) => {
  const { setText } = useSearch();
  const close = useCallback(() => setText(null), [setText]);
  useAndroidBack(close);
  // Android enlarges a line by less than the font scale, so only smaller text can be counted on.
  const leastScale = Math.min(useFontScale(), 1);

  const renderTop = found =>
    found.length > 0 ? (
      <>
        {notice}
        <OutdatedNotice crops={found} />
      </>
    ) : (
      <NoMatch onClose={close} />
    );
  return (
    <MatchList
      search={useCropSearch(crops)}
      renderTop={renderTop}
      renderItem={renderCrop}
      leastRowHeight={FRAME_HEIGHT + LINES_HEIGHT * leastScale}
      style={styles.list}
    />
  );
};

const styles = StyleSheet.create({
  list: {
    gap: SPACE.gap,
    paddingHorizontal: SPACE.page,
  },
});

export default CropMatches;
