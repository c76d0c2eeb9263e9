import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import PersonRow from '../../components/PersonRow';
import Photo from '../../components/Photo';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useCrops } from '../../hooks/useCrops';
import { useFormat } from '../../hooks/useFormat';
import { RADIUS, TOUCH } from '../../theme';
import LikeButton from './LikeButton';

const PostCard = ({ post }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const cropName = useCrops().nameOf(post.cropId);
  const isHidden = post.status === 'hidden';
  const open = params =>
    navigation.push('Post', { postId: post.id, ...params });

  const tags = [
    isHidden && {
      tone: 'bad',
      icon: 'eye-off-outline',
      label: t('community.hidden'),
    },
    post.isNews && {
      tone: 'warning',
      icon: 'newspaper-outline',
      label: t('community.news'),
    },
    cropName && { icon: 'leaf-outline', label: cropName },
    post.photos.length > 1 && {
      icon: 'images-outline',
      label: t('community.photos', { count: post.photos.length }),
    },
  ].filter(Boolean);

  return (
    <Card gap={6} style={styles.card}>
      <PersonRow person={post.author} subtitle={format.ago(post.createdAt)} />
      <Touchable onPress={() => open()} style={styles.body}>
        <Text numberOfLines={5}>{post.text}</Text>
        {!isHidden && post.photos.length > 0 && (
          <Photo small url={post.photos[0]} style={styles.photo} />
        )}
        {tags.length > 0 && (
          <Row wrap gap={6}>
            {tags.map(tag => (
              <Badge key={tag.icon} {...tag} />
            ))}
          </Row>
        )}
      </Touchable>
      <Divider />
      <Row wrap gap={0} style={styles.actions}>
        <LikeButton post={post} />
        <Button
          small
          grow
          kind="quiet"
          icon="chatbubble-outline"
          label={t('community.commentCount', { count: post.commentCount })}
          onPress={() => open({ toComments: true })}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: 12, paddingBottom: 6 },
  body: {
    minHeight: TOUCH,
    justifyContent: 'center',
    gap: 10,
    paddingBottom: 6,
  },
  // Into the card's padding, so that both fit on one line of a narrow phone.
  actions: { marginHorizontal: -11 },
  photo: { height: 180, borderRadius: RADIUS.tile },
});

export default PostCard;
