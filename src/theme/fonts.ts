import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { NotoNaskhArabic_400Regular } from '@expo-google-fonts/noto-naskh-arabic/400Regular';
import { NotoNaskhArabic_600SemiBold } from '@expo-google-fonts/noto-naskh-arabic/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';

import { fontFamilies } from '@/theme/typography';

export const fontAssets = {
  [fontFamilies.latin.regular]: Inter_400Regular,
  [fontFamilies.latin.medium]: Inter_500Medium,
  [fontFamilies.arabic.regular]: NotoNaskhArabic_400Regular,
  [fontFamilies.arabic.medium]: NotoNaskhArabic_600SemiBold,
  ...Ionicons.font,
};
