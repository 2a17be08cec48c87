import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { ALLERGENS, ALLERGY_OWNERS, DIETS } from '../models/preferences';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { Panel } from './Panel';
import { SegmentedField } from './SegmentedField';
import { ToggleRow } from './ToggleRow';

function CheckboxChips({ control, name, values, variant }) {
  const { t } = useTranslation();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field }) => (
        <XStack flexWrap="wrap" columnGap="$sm">
          {values.map((value) => (
            <Chip
              key={value}
              role="checkbox"
              variant={variant}
              title={t(`${name}.${value}`)}
              isChecked={field.value.includes(value)}
              onPress={() =>
                field.onChange(
                  values.filter((item) => field.value.includes(item) !== (item === value)),
                )
              }
            />
          ))}
        </XStack>
      )}
    />
  );
}

/** The allergy and diet fields of the preferences form. */
export function DietFields({ control }) {
  const { t } = useTranslation();
  const allergens = useWatch({ control, name: 'allergens' });
  return (
    <>
      <Panel gap="$sm">
        <AppText role="heading" variant="subheading">
          {t('preferences.allergies')}
        </AppText>
        <CheckboxChips control={control} name="allergens" values={ALLERGENS} variant="danger" />
        {allergens.length > 0 && (
          <>
            <SegmentedField
              control={control}
              name="allergyOwner"
              label={t('preferences.owner')}
              values={ALLERGY_OWNERS}
              titleKey="preferences.owners"
            />
            <Controller
              control={control}
              name="isSevere"
              render={({ field }) => (
                <ToggleRow
                  title={t('preferences.severe')}
                  description={t('preferences.severeHint')}
                  value={field.value}
                  onChange={field.onChange}
                  marginTop="$xs"
                />
              )}
            />
          </>
        )}
      </Panel>
      <Panel gap="$sm">
        <AppText role="heading" variant="subheading">
          {t('preferences.diet')}
        </AppText>
        <CheckboxChips control={control} name="diets" values={DIETS} variant="primary" />
      </Panel>
    </>
  );
}
