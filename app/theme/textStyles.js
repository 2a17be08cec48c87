import { Platform } from 'react-native';

export const systemFontFamily = Platform.select({
  ios: 'System',
  android: 'sans-serif',
  default: 'Inter, system-ui, "Noto Sans CJK SC", sans-serif',
});

// Native text has no language attribute, so a phone set to Japanese would draw Japanese glyph
// forms. app.json bundles the Android font.
export const chineseFontFamily = Platform.select({
  ios: 'PingFang SC',
  android: 'Noto Sans SC',
  default: '"PingFang SC", "Noto Sans CJK SC", sans-serif',
});

export const textStyles = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  subheading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  label: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  captionStrong: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  tab: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
};
