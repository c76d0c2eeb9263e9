/** Copies the text where the browser has no share sheet. */
export const shareText = async text => {
  try {
    if (navigator.share) {
      await navigator.share({ text });
      return 'shared';
    }
    await navigator.clipboard.writeText(text);
    return 'copied';
  } catch {
    return null;
  }
};
