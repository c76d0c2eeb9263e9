import { provinceByCode } from '@feria/domain/places';
import { ecuadorDate } from '@feria/domain/time';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../i18n/dotted';

/** "Los Ríos · desde oct 2026 · 12 seguidores · 8 seguidos". A long one breaks only between its parts. */
export const useProfileLine = profile => {
  const { t } = useTranslation();
  const format = useFormat();
  const counted = (key, count) =>
    count === undefined
      ? null
      : t(key, { count, number: format.number(count) });
  const parts = [
    provinceByCode(profile.province)?.name,
    t('profile.since', {
      month: format.month(ecuadorDate(Date.parse(profile.createdAt))),
    }),
    counted('profile.followers', profile.followerCount),
    counted('profile.following', profile.followingCount),
  ];
  return dotted(...parts.map(part => part?.replace(/ /g, '\u00a0')));
};
