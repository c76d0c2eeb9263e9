import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from './Icon';
import ListRow from './ListRow';
import MatchList from './search/MatchList';
import SearchBar from './search/SearchBar';
import SearchScope, { useSearch } from './search/SearchScope';
import Sheet from './Sheet';
import Text from './Text';

const LEAST_ROW_HEIGHT = 48;

const Option = memo(({ value, label, detail, isChosen, onChoose }) => (
  <ListRow
    title={label}
    subtitle={detail}
    right={
      isChosen && <Icon name="checkmark-circle" size={24} color="accent" />
    }
    onPress={() => onChoose(value)}
  />
));

const Options = ({ search, value, onChoose }) => {
  const { t } = useTranslation();
  const options = search(useSearch().text);
  return (
    <MatchList
      items={options}
      renderItem={option => (
        <Option
          {...option}
          isChosen={option.value === value}
          onChoose={onChoose}
        />
      )}
      leastRowHeight={LEAST_ROW_HEIGHT}
      top={
        options.length === 0 && (
          <Text color="soft">{t('common.noMatches')}</Text>
        )
      }
      style={styles.list}
    />
  );
};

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
        <View style={styles.search}>
          <SearchBar plain label={searchLabel ?? t('common.search')} />
        </View>
        <Options search={search} value={value} onChoose={choose} />
      </SearchScope>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: 20 },
  list: { paddingHorizontal: 20, paddingVertical: 8 },
});

export default ChoiceSheet;
