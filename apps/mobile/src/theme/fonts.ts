import Ionicons from '@expo/vector-icons/Ionicons';
import type { Language } from '@hereabouts/shared/constants';
import type { FontSource } from 'expo-font';
import boldFont from 'pretendard-std/dist/public/static/PretendardStd-Bold.otf';
import mediumFont from 'pretendard-std/dist/public/static/PretendardStd-Medium.otf';
import type { TextStyle } from 'react-native';

export const FONT_SOURCES: Record<string, FontSource> = {
  ...Ionicons.font,
  PretendardMedium: mediumFont,
  PretendardBold: boldFont,
};

// Pretendard Std has no Devanagari, kana or kanji, and per-glyph fallback loses the weight.
const SYSTEM_FONT_LANGUAGES: Language[] = ['hi', 'ja'];

export function getFontStyle(language: Language, isBold: boolean): TextStyle {
  if (SYSTEM_FONT_LANGUAGES.includes(language)) {
    return { fontWeight: isBold ? '700' : '500' };
  }
  return { fontFamily: isBold ? 'PretendardBold' : 'PretendardMedium' };
}
