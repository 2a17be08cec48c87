import { useTranslation } from 'react-i18next';

import { listPriceNotes } from '../utils/menuText';
import { Caption } from './AppText';

export function PriceNotes({ dish }) {
  const { t } = useTranslation();
  return listPriceNotes(dish, t).map((note) => (
    <Caption key={note} color="$secondary">
      {note}
    </Caption>
  ));
}
