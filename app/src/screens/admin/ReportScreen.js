import { validateReport } from '@feria/domain/reports';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ChipsField from '../../components/form/ChipsField';
import DraftNotice from '../../components/form/DraftNotice';
import Form from '../../components/form/Form';
import SubmitButton from '../../components/form/SubmitButton';
import TextField from '../../components/form/TextField';
import Header from '../../components/Header';
import Note from '../../components/Note';
import Page from '../../components/Page';
import { showToast } from '../../components/ToastHost';
import { useForm } from '../../hooks/useForm';
import { useReportMutation } from '../../store/moderation';

const TOPICS = ['scam', 'false', 'abuse', 'spam', 'other'];

const ReportScreen = ({ navigation, route }) => {
  const { targetType, targetId } = route.params;
  const { t } = useTranslation();
  const [report] = useReportMutation();
  const nameOf = topic => t(`admin.report.topics.${topic}`);

  // "Other" tells a moderator nothing, so it needs her own words.
  const fullReason = ({ topic, reason }) =>
    [topic !== 'other' && nameOf(topic), reason.trim()]
      .filter(Boolean)
      .join(': ');

  const form = useForm({
    draftKey: `report:${targetType}:${targetId}`,
    initialValues: { topic: '', reason: '' },
    validate: values =>
      values.topic
        ? validateReport({ reason: fullReason(values) })
        : { topic: 'reason_required' },
    onSubmit: async values => {
      const reason = fullReason(values);
      await report({ targetType, targetId, reason }).unwrap();
      showToast(t('admin.report.sent'), 'good');
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <Form form={form}>
      <Page
        header={
          <Header title={t('admin.report.title', { context: targetType })} />
        }
        footer={<SubmitButton label={t('admin.report.send')} />}
      >
        <DraftNotice />
        <Card gap={16}>
          <ChipsField
            name="topic"
            label={t('admin.report.topic')}
            options={TOPICS.map(value => ({ value, label: nameOf(value) }))}
          />
          <TextField
            multiline
            name="reason"
            label={t('admin.report.details')}
            optional={form.values.topic !== 'other'}
          />
        </Card>
        <Note icon="lock-closed-outline">{t('admin.report.privacy')}</Note>
        <Note icon="call-outline">{t('admin.report.danger')}</Note>
      </Page>
    </Form>
  );
};

export default ReportScreen;
