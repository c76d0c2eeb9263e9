import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { pickPhotos, takePhoto } from '../../services/photos';
import { RADIUS, themedStyles } from '../../theme';
import Icon from '../Icon';
import Photo from '../Photo';
import Spinner from '../Spinner';
import Text from '../Text';
import { showToast } from '../ToastHost';
import Touchable from '../Touchable';
import Field from './Field';
import { useBoundField } from './useBoundField';

const SOURCES = [
  { key: 'gallery', icon: 'images-outline', pick: pickPhotos },
  {
    key: 'camera',
    icon: 'camera-outline',
    pick: (limit, onChosen) => takePhoto(onChosen),
  },
];

/** The form's `photos`: `{ uri }` for one on the phone, with `url` once it is on the server. See usePhotoUploads. */
const PhotosField = ({ limit, label, hint }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isSubmitting, isShrinking, setIsShrinking } = useFormikContext();
  const { value: photos, onChange, error } = useBoundField({ name: 'photos' });

  const add = async pick => {
    const picked = await pick(limit - photos.length, () =>
      setIsShrinking(true),
    );
    setIsShrinking(false);
    if (picked.failure)
      showToast(t(`common.photos.failures.${picked.failure}`), 'bad');
    onChange([...photos, ...picked.photos].slice(0, limit));
  };

  return (
    <Field
      label={label ?? t('common.photos.label', { count: photos.length, limit })}
      hint={hint}
      error={error}
    >
      <View style={styles.tiles}>
        {photos.map((photo, index) => (
          <Touchable
            key={index}
            label={t('common.photos.remove', { number: index + 1 })}
            disabled={isSubmitting || isShrinking}
            onPress={() => onChange(photos.filter(other => other !== photo))}
          >
            <Photo
              small
              url={photo.url}
              uri={photo.url ? undefined : photo.uri}
              style={styles.tile}
            />
            <View style={styles.remove}>
              <Icon name="close" size={18} color="onCount" />
            </View>
          </Touchable>
        ))}
        {isShrinking && (
          <View style={[styles.tile, styles.add]}>
            <Spinner />
          </View>
        )}
        {!isShrinking &&
          photos.length < limit &&
          SOURCES.map(({ key, icon, pick }) => (
            <Touchable
              key={key}
              label={t(`common.photos.${key}`)}
              disabled={isSubmitting}
              onPress={() => add(pick)}
              style={[styles.tile, styles.add]}
            >
              <Icon name={icon} size={26} color="accent" />
              <Text variant="badge" color="accent" maxFontSizeMultiplier={1.4}>
                {t(`common.photos.${key}`)}
              </Text>
            </Touchable>
          ))}
      </View>
    </Field>
  );
};

const useStyles = themedStyles(colors => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { width: 90, height: 90, borderRadius: RADIUS.field },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  remove: {
    position: 'absolute',
    top: 4,
    right: 4,
    padding: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.count,
  },
}));

export default PhotosField;
