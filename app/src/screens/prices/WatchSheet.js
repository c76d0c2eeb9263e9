import { amountText, parseAmount } from '@feria/domain/amounts';
import { chooseHeadline } from '@feria/domain/priceSeries';
import { validateWatch } from '@feria/domain/priceWatches';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import ChipsField from '../../components/form/ChipsField';
import Form from '../../components/form/Form';
import SubmitButton from '../../components/form/SubmitButton';
import TextField from '../../components/form/TextField';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { showToast } from '../../components/ToastHost';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import {
  useUnwatchCropMutation,
  useWatchCropMutation,
} from '../../store/crops';
import { selectSettings } from '../../store/settings';
import { useSeriesText } from './useSeriesText';

const USUAL_PERCENTS = ['5', '10', '20'];

const readWatch = values => {
  const { value, error } = parseAmount(values.alertPct.replace('%', ''));
  return { alertPct: error ? NaN : value };
};

/** Starts, changes or ends the `watch` of a crop. It follows the province of the `series` on screen, or else hers. */
const WatchSheet = ({ cropId, series, allSeries, watch, onClose }) => {
  const { t } = useTranslation();
  const { language } = useFormat();
  const text = useSeriesText();
  const settings = useSelector(selectSettings);
  const province = series.province ?? settings.province;
  const where = text.where(chooseHeadline(allSeries, province));
  const [watchCrop] = useWatchCropMutation();
  const [unwatchCrop, isStopping] = useAction(useUnwatchCropMutation);

  const finish = message => {
    onClose();
    showToast(t(`prices.watch.${message}`), 'good');
  };
  const form = useForm({
    initialValues: { alertPct: amountText(watch?.alertPct, language) },
    validate: values => validateWatch(readWatch(values)),
    onSubmit: async values => {
      await watchCrop({ cropId, province, ...readWatch(values) }).unwrap();
      finish('saved');
    },
  });
  const stop = async () => (await unwatchCrop(cropId)) && finish('stopped');

  const footer = (
    <Column gap={8}>
      <SubmitButton label={t(watch ? 'common.save' : 'prices.watch.follow')} />
      {watch && (
        <Button
          small
          kind="quiet"
          label={t('prices.watch.stop')}
          busy={isStopping}
          onPress={stop}
        />
      )}
    </Column>
  );

  return (
    <Form form={form}>
      <Sheet
        title={t(watch ? 'prices.watch.edit' : 'prices.watch.start')}
        onClose={onClose}
        footer={footer}
      >
        <Card inset gap={0}>
          <Text variant="caption" color="soft">
            {t('prices.watch.explanation')}
          </Text>
          <Text variant="strong">{where}</Text>
        </Card>
        <ChipsField
          label={t('prices.watch.alert')}
          options={[
            { value: '', label: t('prices.watch.noAlert') },
            ...USUAL_PERCENTS.map(value => ({
              value,
              label: t('prices.watch.percent', { percent: value }),
            })),
          ]}
          value={form.values.alertPct}
          onChange={value => form.setFieldValue('alertPct', value)}
        />
        <TextField
          name="alertPct"
          label={t('prices.watch.otherPercent')}
          hint={t('prices.watch.alertHint')}
          suffix="%"
          inputMode="decimal"
          maxLength={7}
        />
      </Sheet>
    </Form>
  );
};

export default WatchSheet;
