import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import Icon from './Icon';
import ListRow from './ListRow';
import MatchList from './search/MatchList';
import SearchBar from './search/SearchBar';
import SearchScope from './search/SearchScope';
import Sheet from './Sheet';
import Text from './Text';
import { Word, Words } from './words';

const LEAST_ROW_HEIGHT = 48;

const OptionLayout = memo(({ hasDetail, isChosen, onPress }) => (
  <ListRow
    title={<Word name="label" />}
    subtitle={hasDetail && <Word name="detail" />}
    right={
      isChosen && <Icon name="checkmark-circle" size={24} color="accent" />
    }
    onPress={onPress}
  />
));

const Option = memo(({ value, label, detail, isChosen, onChoose }) => (
  <Words value={{ label, detail }}>
    <OptionLayout
      hasDetail={Boolean(detail)}
      isChosen={isChosen}
      onPress={useLatestCallback(() => onChoose(value))}
    />
  </Words>
));

/** One choice from a long list. `search(text)` gives the options, each `{ value, label, detail? }`, for what is typed. */
const ChoiceSheet = ({
  title,
  searchLabel,
  search,
  value,
  onChoose,
  onClose,
}) => {
  const { t } = useTranslation();
  const choose = chosen => {
    onChoose(chosen);
    onClose();
  };
  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchScope>
        <View style={styles.inset}>
          <SearchBar plain label={searchLabel ?? t('common.search')} />
        </View>
        <MatchList
          search={search}
          renderTop={options =>
            options.length === 0 && (
              <Text color="soft">{t('common.noMatches')}</Text>
            )
          }
          renderItem={option => (
            <Option
              {...option}
              isChosen={option.value === value}
              onChoose={choose}
            />
          )}
          leastRowHeight={LEAST_ROW_HEIGHT}
          style={styles.inset}
        />
      </SearchScope>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  inset: { paddingHorizontal: 20 },
});

export default ChoiceSheet;
