import { COMMENT_LIMITS, validateComment } from '@feria/domain/posts';
import { useTranslation } from 'react-i18next';
import Form from '../../components/form/Form';
import SubmitButton from '../../components/form/SubmitButton';
import { useForm } from '../../hooks/useForm';
import { useCreateCommentMutation } from '../../store/comments';
import CountedText from './CountedText';

const BLANK = { text: '' };

const CommentForm = ({ target }) => {
  const { t } = useTranslation();
  const [createComment] = useCreateCommentMutation();
  const form = useForm({
    initialValues: BLANK,
    validate: validateComment,
    draftKey: `comment/${target.targetType}/${target.targetId}`,
    onSubmit: async (values, { requestKey }) => {
      await createComment({ ...target, ...values, requestKey }).unwrap();
      form.resetForm({ values: BLANK });
    },
  });

  return (
    <Form form={form}>
      <CountedText
        short
        label={t('community.comments.yours')}
        limit={COMMENT_LIMITS.characters}
        editable={!form.isSubmitting}
      />
      <SubmitButton
        small
        kind="secondary"
        icon="send"
        label={t('community.comments.send')}
      />
    </Form>
  );
};

export default CommentForm;
