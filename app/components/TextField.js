import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { useTheme, XStack, YStack } from 'tamagui';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { MIN_TOUCH_SIZE, radiusScale, spaceScale } from '../theme/metrics';
import { chineseFontFamily, systemFontFamily, textStyles } from '../theme/textStyles';
import { AppText, Caption } from './AppText';

/** A borderless input in the theme's colors, for use inside a field or a bar. */
export function PlainInput({ label, isChinese = false, style, ...props }) {
  const theme = useTheme();
  const baseStyle = {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spaceScale.ms,
    color: theme.text.val,
    fontFamily: isChinese ? chineseFontFamily : systemFontFamily,
    fontSize: textStyles.body.fontSize,
  };
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={theme.textSecondary.val}
      cursorColor={theme.primary.val}
      style={[baseStyle, style]}
      {...props}
    />
  );
}

/**
 * A labeled react-hook-form field. Text beyond `maxLength` is refused with a message and kept,
 * because cutting a pasted sentence could drop its negation.
 */
export function TextField({ control, name, rules, label, hint, maxLength, ...inputProps }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const lengthRule = maxLength && {
    maxLength: { value: maxLength, message: t('common.tooLong', { count: maxLength }) },
  };
  const { field, fieldState } = useController({
    control,
    name,
    rules: { ...rules, ...lengthRule },
  });
  const error = fieldState.error?.message;
  useAnnouncement(error);

  return (
    <YStack gap={6}>
      <AppText variant="label">{label}</AppText>
      <PlainInput
        label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        {...inputProps}
        style={{
          minHeight: inputProps.multiline ? 96 : 48,
          paddingHorizontal: spaceScale.ms,
          borderWidth: 1,
          borderRadius: radiusScale.input,
          borderColor: error ? theme.danger.val : theme.controlBorder.val,
          backgroundColor: theme.card.val,
          ...inputProps.style,
        }}
      />
      <XStack gap="$sm">
        <Caption flex={1} role={error && 'alert'} color={error ? '$danger' : '$textSecondary'}>
          {error ?? hint}
        </Caption>
        {maxLength && (
          <Caption color={field.value.length > maxLength ? '$danger' : '$textSecondary'}>
            {field.value.length}/{maxLength}
          </Caption>
        )}
      </XStack>
    </YStack>
  );
}
