import { MPLUS1p_400Regular } from '@expo-google-fonts/m-plus-1p/400Regular';
import { MPLUS1p_700Bold } from '@expo-google-fonts/m-plus-1p/700Bold';

import { FONT_FAMILY } from './typography';
import serifBold from '../../assets/fonts/NotoSerifJP-Bold-Subset.ttf';

export const FONT_ASSETS = {
  [FONT_FAMILY.regular]: MPLUS1p_400Regular,
  [FONT_FAMILY.bold]: MPLUS1p_700Bold,
  [FONT_FAMILY.serif]: serifBold,
};
