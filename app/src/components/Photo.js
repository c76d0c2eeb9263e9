import { thumbnailOf } from '@feria/domain/photos';
import { Image } from 'react-native';
import { serverUrl } from '../services/serverAddress';
import { themedStyles } from '../theme';

/** A photo from the server by its `url`, or from the phone by its `uri`. Without `label` it is decoration. */
const Photo = ({ url, uri, small, label, style, ...props }) => (
  <Image
    source={{ uri: uri ?? serverUrl(small ? thumbnailOf(url) : url) }}
    alt={label ?? ''}
    aria-hidden={!label}
    style={[useStyles().photo, style]}
    {...props}
  />
);

const useStyles = themedStyles(colors => ({
  photo: { backgroundColor: colors.tile },
}));

export default Photo;
