import { View } from 'react-native';

const DatePicker = props => <View testID="date-picker" {...props} />;

export const createFakeDatePicker = () => ({ DatePicker });
