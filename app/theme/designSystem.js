import { createAnimations } from '@tamagui/animations-react-native';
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
    radius: { ...radiusScale, true: radiusScale.card },
    zIndex: { true: 0 },
  }),
  themes: palettes,
  fonts: { body: createFamilyFont(systemFontFamily), chinese: createFamilyFont(chineseFontFamily) },
  animations: createAnimations({
    spring: { type: 'spring', damping: 26, stiffness: 280, mass: 0.9 },
    instant: { type: 'timing', duration: 0 },
  }),
});
