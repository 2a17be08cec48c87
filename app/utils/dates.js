/** Return "Today", "Yesterday" or the date of `isoDate`, in the device's time zone. */
export function formatDay(isoDate, i18n) {
  const date = new Date(isoDate);
  const yesterday = new Date();
  yesterday.setDate(yesterday.getDate() - 1);
  if (date.toDateString() === new Date().toDateString()) return i18n.t('common.today');
  if (date.toDateString() === yesterday.toDateString()) return i18n.t('common.yesterday');
  return date.toLocaleDateString(i18n.language, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
}

export function formatTime(isoDate, i18n) {
  return new Date(isoDate).toLocaleTimeString(i18n.language, {
    hour: 'numeric',
    minute: '2-digit',
  });
}

export function formatDayAndTime(isoDate, i18n) {
  return `${formatDay(isoDate, i18n)}, ${formatTime(isoDate, i18n)}`;
}
