import { Modal } from 'react-native';

/** The window of its own in which a sheet or a dialog is drawn. */
const OverlayWindow = ({ label, onClose, children }) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    animationType="fade"
    aria-label={label}
    onRequestClose={onClose}
  >
    {children}
  </Modal>
);

export default OverlayWindow;
