import { device } from '../device';

export const findBestLanguageTag = offered => {
  const languageTag = device.languages
    .map(tag => tag.split('-')[0])
    .find(language => offered.includes(language));
  return languageTag && { languageTag, isRTL: false };
};
