import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { SegmentedControl } from './SegmentedControl';

/** A react-hook-form choice among `values`, titled by the locale keys under `titleKey`. */
export function SegmentedField({ control, name, label, values, titleKey }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const options = values.map((value) => ({ value, title: t(`${titleKey}.${value}`) }));
  return (
    <>
      <AppText variant="label">{label}</AppText>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
