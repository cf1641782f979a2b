import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';

export const FONT_FILES = {
  Roboto_400Regular,
  Roboto_500Medium,
  Roboto_700Bold,
  ...MaterialIcons.font,
};
