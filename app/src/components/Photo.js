import { thumbnailOf } from '@feria/domain/photos';
import { useCallback, useState } from 'react';
import { Image } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline';
import { serverUrl } from '../services/serverAddress';
import { themedStyles } from '../theme';

/** A photo from the server by its `url`, or from the phone by its `uri`. Without `label` it is decoration. */
const Photo = ({ url, uri, small, label, style, ...props }) => {
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  const noteFailure = useCallback(() => setHasFailed(true), []);
  return (
    <Image
      // An image never tries again by itself, so one that failed is made anew when the signal is back.
      key={hasFailed && isOnline ? 'again' : 'first'}
      source={{ uri: uri ?? serverUrl(small ? thumbnailOf(url) : url) }}
      onError={noteFailure}
      alt={label ?? ''}
      aria-hidden={!label}
      style={[useStyles().photo, style]}
      {...props}
    />
  );
};

const useStyles = themedStyles(colors => ({
  photo: { backgroundColor: colors.tile },
}));

export default Photo;
