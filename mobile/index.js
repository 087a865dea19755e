import 'expo-router/entry';
import './src/widgets/register';
