import { View } from 'react-native';

/** Each view exposes its props, so a test calls e.g. `fireEvent(getByTestId('date-picker'), 'select', date)`. */
export const fakeViews = {
  DatePicker: props => <View testID="date-picker" {...props} />,
  PinMap: props => <View testID="pin-map" {...props} />,
  QrScanner: props => <View testID="qr-scanner" {...props} />,
};
