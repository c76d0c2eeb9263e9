import Card from '../../components/Card';
import Form from '../../components/form/Form';
import SubmitButton from '../../components/form/SubmitButton';
import Header from '../../components/Header';
import Page from '../../components/Page';

/** A screen that is one card of fields and its button. `submit` is the button's props; `isLong` fixes it at the foot. */
const AccountForm = ({
  form,
  title,
  subtitle,
  submit,
  isLong,
  above,
  below,
  children,
}) => {
  const button = <SubmitButton {...submit} />;
  return (
    <Form form={form}>
      <Page
        header={<Header title={title} subtitle={subtitle} />}
        footer={isLong && button}
      >
        {above}
        <Card gap={14}>{children}</Card>
        {!isLong && button}
        {below}
      </Page>
    </Form>
  );
};

export default AccountForm;
