/** A browser cannot tell whether a dialer answered, so this says no and the number is shown too. */
export const openDialer = async phone => {
  window.location.assign(`tel:${phone}`);
  return false;
};

/** Gives null when the browser blocks the new tab. */
export const openMessage = async ({ phone, text }) => {
  const tab = window.open(
    `https://wa.me/${phone.slice(1)}?text=${encodeURIComponent(text)}`,
  );
  if (!tab) return null;
  tab.opener = null;
  return 'message';
};
