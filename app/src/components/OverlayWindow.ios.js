// iOS shows no Modal while another is open beside it or still closing. These simply lie one over another.
export { FullWindowOverlay as default } from 'react-native-screens';
