// A phone's own text view draws each keystroke without waiting for JavaScript.
export { TextInput as Input } from 'react-native';
