// Letters that Unicode decomposition leaves intact.
const LETTER_REPLACEMENTS = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ə: 'e',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
}
const LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g')

const ABBREVIATIONS = { saint: 'st', sankt: 'st', sainte: 'ste', mount: 'mt', fort: 'ft' }
const ABBREVIATION_PATTERN = new RegExp(`\\b(?:${Object.keys(ABBREVIATIONS).join('|')})\\b`, 'g')

/** Lower case without accents or punctuation, with single spaces between words. */
export function createSearchKey(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['`‘’ʻʼ\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(/(?:[^a-z0-9\u00c0-\uffff]|[\u2000-\u206f、。・\ufeff])+/g, ' ')
    .trim()
}

/** Makes "saint moritz", "sankt moritz" and "st moritz" the same key. */
export function abbreviateSearchKey(key) {
  return key.replace(ABBREVIATION_PATTERN, (word) => ABBREVIATIONS[word])
}
