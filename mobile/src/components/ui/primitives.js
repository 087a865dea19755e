export { Text as TextPrimitive, View as ViewPrimitive } from 'react-native';
