import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from './Icon';
import ListRow from './ListRow';
import SearchBar from './SearchBar';
import Sheet from './Sheet';
import Text from './Text';

const FOLLOW_TOP = { disabled: true };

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
  const [text, setText] = useState('');

  const renderOption = ({ item: option }) => (
    <ListRow
      title={option.label}
      subtitle={option.detail}
      right={
        option.value === value ? (
          <Icon name="checkmark-circle" size={24} color="accent" />
        ) : (
          false
        )
      }
      onPress={() => {
        onChoose(option.value);
        onClose();
      }}
    />
  );

  return (
    <Sheet tall title={title} onClose={onClose}>
      <View style={styles.search}>
        <SearchBar
          plain
          label={searchLabel ?? t('common.search')}
          value={text}
          onChange={setText}
        />
      </View>
      <FlashList
        key={text}
        data={search(text)}
        renderItem={renderOption}
        keyExtractor={option => String(option.value)}
        maintainVisibleContentPosition={FOLLOW_TOP}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={<Text color="soft">{t('common.noMatches')}</Text>}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: 20 },
  list: { paddingHorizontal: 20, paddingVertical: 8 },
});

export default ChoiceSheet;
