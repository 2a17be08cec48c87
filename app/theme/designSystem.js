import { createFont, createTamagui, createTokens } from 'tamagui';

import { MIN_TOUCH_SIZE, radiusScale, spaceScale } from './metrics';
import { palettes } from './palettes';
import { chineseFontFamily, systemFontFamily, textStyles } from './textStyles';

const createFamilyFont = (family) =>
  createFont({ family, size: { true: textStyles.body.fontSize } });

export const designSystem = createTamagui({
  tokens: createTokens({
    color: {},
    space: { ...spaceScale, true: spaceScale.md },
    size: { touch: MIN_TOUCH_SIZE, true: MIN_TOUCH_SIZE },
    radius: { ...radiusScale, true: radiusScale.panel },
    zIndex: { true: 0 },
  }),
  themes: palettes,
  settings: { styleCompat: 'react-native' },
  fonts: { body: createFamilyFont(systemFontFamily), chinese: createFamilyFont(chineseFontFamily) },
});
