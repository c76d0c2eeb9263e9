import { Linking } from 'react-native';

// `canOpenURL` can deny an app that is there, so the link is simply tried.
const open = url =>
  Linking.openURL(url).then(
    () => true,
    () => false,
  );

/** Says whether the dialer opened. `phone` is as stored: +593 and nine digits. */
export const openDialer = phone => open(`tel:${phone}`);

/** Gives what opened: 'message' for WhatsApp, else 'dialer', else null. */
export const openMessage = async ({ phone, text }) => {
  const chat = `phone=${phone.slice(1)}&text=${encodeURIComponent(text)}`;
  if (await open(`whatsapp://send?${chat}`)) return 'message';
  return (await openDialer(phone)) ? 'dialer' : null;
};
