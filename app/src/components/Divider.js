import { View } from 'react-native';
import { themedStyles } from '../theme';

const Divider = () => <View style={useStyles().line} />;

const useStyles = themedStyles(colors => ({
  line: { height: 1, backgroundColor: colors.divider },
}));

export default Divider;
