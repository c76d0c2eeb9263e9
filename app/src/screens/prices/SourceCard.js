import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useSeriesText } from './useSeriesText';

// A weight beside these would only repeat their names.
const MEASURES = { kilogramo: 'kg', tonelada: 't' };

/** What a series measures, who publishes it, and its latest figure as they printed it. */
const SourceCard = ({ history: { series, printed } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useSeriesText();
  const price = format.money(printed.price);
  const measure = MEASURES[printed.pack];
  return (
    <Card title={t('prices.about.title')}>
      <Card inset gap={0}>
        <Text variant="caption" color="soft">
          {t('prices.about.printed', { period: text.period(series) })}
        </Text>
        <Text variant="strong">
          {measure
            ? `${price} ${t(`prices.per.${measure}`)}`
            : t('prices.about.pack', {
                pack: printed.pack,
                weight: text.weight(printed.packKg),
                price,
              })}
        </Text>
      </Card>
      <Text>
        {t(`prices.levelHints.${series.level}`)} {t('prices.about.advice')}
      </Text>
      <Text variant="caption" color="soft">
        {t('prices.about.source', {
          publisher: t(`prices.publisherNames.${series.publisher}`),
        })}
      </Text>
    </Card>
  );
};

export default SourceCard;
