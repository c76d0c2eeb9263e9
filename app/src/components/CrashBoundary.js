import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { reportError } from '../services/crashReports';
import { answersDistrusted } from '../store/offlineCache';
import { themedStyles } from '../theme';
import EmptyState from './EmptyState';

const WayOut = ({ onLeave }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  // A damaged kept answer would crash the screen again on every visit.
  const leave = () => {
    dispatch(answersDistrusted());
    onLeave();
  };
  return (
    <View style={useStyles().screen}>
      <EmptyState
        icon="alert-outline"
        title={t('common.crashTitle')}
        text={t('common.crashText')}
        action={{ label: t('common.goHome'), onPress: leave }}
      />
    </View>
  );
};

// React offers error boundaries only as classes.
class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  componentDidCatch(error) {
    reportError(error);
  }

  leave = () => {
    this.props.onLeave?.();
    this.setState({ hasCrashed: false });
  };

  render() {
    return this.state.hasCrashed ? (
      <WayOut onLeave={this.leave} />
    ) : (
      this.props.children
    );
  }
}

const useStyles = themedStyles(colors => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}));

export default CrashBoundary;
