// Forms that people type in place of the word in the name.
const SAME_WORD: Record<string, string> = { saint: 'st', rd: 'road', sq: 'square', jn: 'junction' };

/** Reduces a name or a query to lower-case words, so that spelling habits do not matter. */
export function toSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u200b-\u200d'‘’ʼ`]/g, '')
    .replace(/[&+]/g, ' and ')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()
    .replace(/\b(saint|rd|sq|jn)\b/g, (word) => SAME_WORD[word]);
}
