import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../theme';
import Photo from './Photo';
import PhotoViewer from './PhotoViewer';
import Touchable from './Touchable';

/** An order's or a post's photos. They show as thumbnails, to spare her data, and a tap opens one at full size. */
const Gallery = ({ photos }) => {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState(null);
  if (photos.length === 0) return null;

  const tiles = photos.map((url, index) => (
    <Touchable
      key={url}
      label={t('common.photos.numbered', {
        number: index + 1,
        count: photos.length,
      })}
      onPress={() => setOpenIndex(index)}
    >
      <Photo
        small
        url={url}
        style={[styles.photo, photos.length > 1 && styles.oneOfMany]}
      />
    </Touchable>
  ));

  return (
    <>
      {photos.length === 1 ? (
        tiles
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.strip}
        >
          {tiles}
        </ScrollView>
      )}
      {openIndex !== null && (
        <PhotoViewer photos={photos} index={openIndex} onIndex={setOpenIndex} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  strip: { gap: SPACE.gap },
  photo: { height: 200, borderRadius: RADIUS.card },
  oneOfMany: { width: 250 },
});

export default Gallery;
