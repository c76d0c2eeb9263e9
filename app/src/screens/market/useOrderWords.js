import { placeName } from '@feria/domain/places';
import { daysLeft } from '@feria/domain/time';
import {
  isPack,
  kgToPounds,
  orderTotal,
  quantityInKg,
} from '@feria/domain/units';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../i18n/dotted';

/** An order's figures in words, the same on a card, on its screen, in its form and in a shared text. */
export const useOrderWords = () => {
  const { t } = useTranslation();
  const format = useFormat();

  const unitName = (unit, count) => t(`market.units.${unit}`, { count });
  const quantity = order =>
    order.quantity &&
    `${format.number(order.quantity)} ${unitName(order.unit, order.quantity)}`;
  const start = ({ startDate }, key) =>
    startDate && t(`market.${key}`, { date: format.day(startDate) });

  const weighedQuantity = order => {
    const kg = order.unit !== 'kg' && quantityInKg(order);
    return kg
      ? `${quantity(order)} (${format.number(kg, 1)} kg)`
      : quantity(order);
  };

  const total = order =>
    orderTotal(order) &&
    t('market.total', { total: format.money(orderTotal(order)) });

  const pack = ({ unit, priceUnit, packKg }) =>
    packKg &&
    t('market.packWeight', {
      unit: unitName(isPack(unit) ? unit : priceUnit, 1),
      kg: format.number(packKg, 1),
      pounds: format.number(kgToPounds(packKg), 1),
    });

  return {
    price: ({ price, payRate, priceUnit }) =>
      (price ?? payRate)
        ? format.money(price ?? payRate) + t(`market.per.${priceUnit}`)
        : t('market.toAgree'),
    extent: order => dotted(quantity(order), start(order, 'from')),
    terms: order =>
      [
        dotted(weighedQuantity(order), pack(order)),
        total(order),
        start(order, 'starts'),
      ]
        .filter(Boolean)
        .join('\n'),
    place: ({ canton, distanceKm }) =>
      dotted(
        placeName(canton),
        distanceKm === 0 && t('market.veryNear'),
        distanceKm > 0 && `${format.number(distanceKm)} km`,
      ),
    expiry: ({ status, expiresAt }) =>
      status === 'open' &&
      t('market.expiresIn', {
        count: daysLeft(Date.parse(expiresAt), Date.now()),
      }),
  };
};
