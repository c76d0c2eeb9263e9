import { sideOf } from '@feria/domain/deals';
import { useTranslation } from 'react-i18next';
import { useCrops } from '../../hooks/useCrops';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../i18n/dotted';

export const STAGE_LOOKS = {
  requested: { icon: 'hourglass-outline', tone: 'warning' },
  confirmed: { icon: 'checkmark-circle', tone: 'good' },
  declined: { icon: 'close-circle-outline', tone: 'bad' },
  withdrawn: { icon: 'arrow-undo-outline', tone: 'plain' },
  timed_out: { icon: 'time-outline', tone: 'plain' },
  cancelled: { icon: 'remove-circle-outline', tone: 'plain' },
};

/** "Venta · Cacao": what a deal was about, which is still known once its order is gone. */
export const useDealSubject = deal => {
  const { t } = useTranslation();
  const { nameOf } = useCrops();
  return dotted(t(`deals.sides.${sideOf(deal)}`), nameOf(deal.cropId));
};

/** Where one of her own deals stands, in words for her side of it. `say(key)` fills any other text about it. */
export const useDealTexts = deal => {
  const { t } = useTranslation();
  const format = useFormat();
  const subject = useDealSubject(deal);
  const stage = deal.expiryReason ?? deal.status;
  const values = {
    name: deal.partner?.username ?? t('common.deletedUser'),
    title: deal.orderTitle ?? subject,
    date: format.instant(deal.resolvedAt ?? deal.answerBy),
  };
  const say = (key, more) => t(`deals.${key}`, { ...values, ...more });
  return {
    ...STAGE_LOOKS[stage],
    ...values,
    say,
    label: say(`stages.${stage}.label`),
    headline: say(`stages.${stage}.${deal.role}`),
  };
};
