import { formatPeriod } from '@feria/domain/prices';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';

const LOOKS = {
  comment: { icon: 'chatbubble-outline', tone: 'info' },
  like: { icon: 'heart-outline', tone: 'bad' },
  follow: { icon: 'person-add-outline', tone: 'info' },
  completion_requested: { icon: 'people-outline', tone: 'warning' },
  completion_confirmed: { icon: 'checkmark-done-outline', tone: 'good' },
  completion_declined: { icon: 'close-outline', tone: 'bad' },
  completion_expired: { icon: 'return-up-back-outline', tone: 'plain' },
  order_expiring: { icon: 'time-outline', tone: 'warning' },
  order_expired: { icon: 'hourglass-outline', tone: 'plain' },
  price_alert: { icon: 'trending-up', tone: 'good' },
  price_alert_down: { icon: 'trending-down', tone: 'bad' },
};
const UNKNOWN = { icon: 'notifications-outline', tone: 'plain' };

/** Which of a type's texts applies: i18next's `context`. */
const VARIANTS = {
  comment: ({ targetType }) => targetType,
  completion_confirmed: ({ isCounted }) => (isCounted ? 'counted' : undefined),
  completion_expired: ({ reason }) => reason,
  price_alert: ({ changePct }) => (changePct < 0 ? 'down' : undefined),
};

/** Returns `word(notification)`, which gives its `{ title, body, icon, tone }`, for the list and for the phone's tray. */
export const useWording = () => {
  const { t } = useTranslation();
  const format = useFormat();

  const priceValues = data => ({
    crop: format.language === 'en' ? data.nameEn : data.nameEs,
    change: format.percent(data.changePct),
    price: format.money(data.price) + t(`market.per.${data.unit}`),
    place: data.place,
    period: formatPeriod(data.date, data.frequency, format.language),
  });

  return ({ type, actor, data }) => {
    const key = `notifications.types.${LOOKS[type] ? type : 'unknown'}`;
    const values = {
      context: VARIANTS[type]?.(data),
      name: actor?.username ?? t('common.deletedUser'),
      title: data.title,
      ...(type === 'price_alert' && priceValues(data)),
    };
    return {
      ...(LOOKS[`${type}_${values.context}`] ?? LOOKS[type] ?? UNKNOWN),
      title: t(`${key}.title`, values),
      body: t(`${key}.body`, values),
    };
  };
};
