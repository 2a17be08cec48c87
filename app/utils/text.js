export function hasChinese(text) {
  return /[\u3400-\u9fff]/.test(text);
}

/** Remove case, width, tone marks, spaces and apostrophes, so that "Gong bao" finds "gōngbǎo". */
export function foldForSearch(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\s'’-]/g, '')
    .toLowerCase();
}

/** Return the first sentence of `text`, without its period, and the remainder. */
export function splitFirstSentence(text) {
  const [, headline, detail] = text.match(/^(.+?)\.(?:\s+([A-Z][^]*))?$/) ?? [text, text];
  return { headline, detail: detail ?? '' };
}
