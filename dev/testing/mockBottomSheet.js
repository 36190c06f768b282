const { useImperativeHandle } = require('react');
const { ScrollView, TextInput, View } = require('react-native');

/** The real sheet throws under Reanimated's mock, and the library's mock omits header and footer. */
function BottomSheet({ ref, handleComponent: Handle, footerComponent: Footer, onClose, children }) {
  useImperativeHandle(ref, () => ({ forceClose: onClose }));
  return (
    <View>
      <Handle />
      {children}
      {Footer && <Footer />}
    </View>
  );
}

module.exports = {
  __esModule: true,
  default: BottomSheet,
  BottomSheetFooter: View,
  BottomSheetScrollView: ScrollView,
  BottomSheetTextInput: TextInput,
};
