import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Icon from '../Icon';
import Text from '../Text';
import Box from './Box';

/** How a field that opens a picker looks: the chosen `text`, or a placeholder. */
const ChoiceBox = ({ text, placeholder, icon = 'chevron-down', ...props }) => {
  const { t } = useTranslation();
  return (
    <Box {...props}>
      <Text color={text ? 'text' : 'soft'} style={styles.text}>
        {text || (placeholder ?? t('common.choose'))}
      </Text>
      <Icon name={icon} size={18} />
    </Box>
  );
};

const styles = StyleSheet.create({ text: { flex: 1, paddingVertical: 8 } });

export default ChoiceBox;
