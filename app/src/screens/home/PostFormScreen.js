import { POST_LIMITS, validatePost } from '@feria/domain/posts';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import DraftNotice from '../../components/form/DraftNotice';
import Form from '../../components/form/Form';
import PhotosField from '../../components/form/PhotosField';
import SubmitButton from '../../components/form/SubmitButton';
import UploadProgress from '../../components/form/UploadProgress';
import Header from '../../components/Header';
import Page from '../../components/Page';
import SwitchRow from '../../components/SwitchRow';
import { useForm } from '../../hooks/useForm';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';
import { useUser } from '../../hooks/useUser';
import { useCreatePostMutation } from '../../store/posts';
import CropField from '../prices/CropField';
import CountedText from './CountedText';

const PostFormScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { isPress } = useUser();
  const [createPost] = useCreatePostMutation();
  const { progress, withPhotos } = usePhotoUploads();

  const form = useForm({
    initialValues: { text: '', photos: [], cropId: '', isNews: isPress },
    validate: validatePost,
    draftKey: 'post',
    onSubmit: async (values, { requestKey }) => {
      // A draft can outlast the badge, and then has no switch to turn off.
      const isNews = values.isNews && isPress;
      const post = await withPhotos(form, photos =>
        createPost({ ...values, isNews, photos, requestKey }).unwrap(),
      );
      // She may have left during a slow upload, and then another screen would be the one replaced.
      if (navigation.isFocused())
        navigation.replace('Post', { postId: post.id });
    },
  });

  const footer = (
    <>
      <UploadProgress progress={progress} />
      <SubmitButton label={t('community.form.submit')} />
    </>
  );

  return (
    <Form form={form}>
      <Page
        header={<Header title={t('community.form.title')} />}
        footer={footer}
      >
        <DraftNotice />
        <Card gap={16}>
          <CountedText
            label={t('community.form.text')}
            placeholder={t('community.form.placeholder')}
            limit={POST_LIMITS.characters}
          />
          <CropField
            optional
            label={t('community.form.crop')}
            hint={t('community.form.cropHint')}
          />
          <PhotosField limit={POST_LIMITS.photos} />
        </Card>
        {isPress && (
          <Card>
            <SwitchRow
              icon="newspaper-outline"
              title={t('community.form.isNews')}
              subtitle={t('community.form.isNewsHint')}
              value={form.values.isNews}
              onChange={isNews => form.setFieldValue('isNews', isNews)}
            />
          </Card>
        )}
      </Page>
    </Form>
  );
};

export default PostFormScreen;
