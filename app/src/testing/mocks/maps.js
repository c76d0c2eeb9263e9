import { Pressable, View } from 'react-native';

export const Marker = Pressable;

export default View;
