export const MACRONUTRIENTS = ['fat', 'carbs', 'protein'] as const;

export type TermKind =
  | (typeof MACRONUTRIENTS)[number]
  | 'energy'
  | 'fiber'
  | 'polyols'
  | 'sugars'
  | 'saturatedFat'
  | 'otherNutrient'
  | 'total'
  | 'servingSize'
  | 'netWeight'
  | 'title'
  | 'percentHeader'
  | 'per100gHeader'
  | 'perServingHeader';

/**
 * Returns a pattern for `word` with at most one inner letter misread, doubled or dropped.
 * An "i" that is read as "l" is so common that it does not count.
 */
function allowOneError(word: string): string {
  const variants = [...word.slice(1, -1)].map(
    (_, index) => `${word.slice(0, index + 1)}[a-z01]{0,2}${word.slice(index + 2)}`,
  );
  return `(?:${[word, ...variants].join('|').replaceAll('i', '[il]')})`;
}

/**
 * Patterns for lowercase text without diacritics, in the main languages of Latin-script labels.
 * Most are word stems, which survive inflection and a cropped first letter. OCR drops spaces, so
 * they are optional. At one position, an earlier entry wins over a later one.
 */
const TERM_PATTERNS: [TermKind, string[]][] = [
  [
    'otherNutrient',
    [
      '(?:calories|cal\\.?|energy) ?fro?m|from ?fat|fat ?cal|calories ?per ?gram|calorie ?(?:diet|needs)',
      'calories ?a ?day|net ?carb|other ?carb|(?:mono|poly|poli)[ -]?[ui]n|[ui]nsat|ungesatt|trans',
      `${allowOneError('cholest')}|${allowOneError('sodium')}|sodio|natrium|potass|calci|vitam|iron`,
      'starch|amidon|omega|added|includes|salt|salz|zout|\\b(?:sel|sale?|sol)(?![a-z])',
    ],
  ],
  [
    'saturatedFat',
    [
      `${allowOneError('saturat')}|atur[ae]t|urated|satur|\\bsat(?![a-z])|satfat|fatty|acid[eio]s? ?gra`,
      'gesatt|fettsa|verzadigd|vetzur|m[ae]+tt[aeo]|zasic|nasic|nasyc|telitett|tyydytt',
    ],
  ],
  ['polyols', ['sugar ?alc|pol[iy]ol|pol[iy]alc|erythritol|maltitol|allulose|mehrwertige']],
  [
    'sugars',
    [
      `${allowOneError('sugars')}|sugar|sucre|zucker|zuccher|a[zc]ucar|suiker|s[ou][ck]ker|secer|cukr|zahar`,
    ],
  ],
  ['fiber', ['fib(?:er|r[ae])|dietary|ballast|vezel|vlakn|blonnik|kuitu']],
  [
    'energy',
    [
      `${allowOneError('calorie')}s?|${allowOneError('energy')}|energ|nergy|alories|brennwert`,
      '^\\(?kcal\\)?$',
    ],
  ],
  [
    'fat',
    [
      '(?:ot[a-z]|[a-z]ta)[a-z1]? ?f[aeo][tlir]|al ?fat|(?<![a-z] ?)fat|lipid|gras+[aei]|gordura|vetten|t[lt]uszcz',
      '\\b(?:fett|fedt|vet|masti|mascobe|tuky|zsir|rasvaa?)(?![a-z]{3})',
    ],
  ],
  [
    'carbs',
    [
      `${allowOneError('carbohyd')}|hydrate|hidrat|carb(?!onat)|tal ?car[a-z]|glucid|kohlenh|koolh|oglowod|eglowod|sacharid`,
    ],
  ],
  [
    'protein',
    [
      `${allowOneError('protein')}|rotein|protid|eiwei|eiwit|bia[lt]ko|bj?elan|beljak|bilkov|bielkov|feherje`,
    ],
  ],
  ['total', ['^\\W*total\\W*$']],
  ['percentHeader', ['(?<=%\\)? ?)(?:[rg]da|ri|dv|vd|di|daily ?val)']],
  ['per100gHeader', ['(?:per|pro|pour|por|para|je|na|/) ?[1il][0o]{2} ?(?:[gq9]|m[l1i]?|$)']],
  ['servingSize', ['erv(?:ing|e|\\.)? ?siz?e|serving ?[=:]|^(?:per|pour|par)(?= ?\\d)']],
  ['netWeight', ['\\bnet ?(?:wt|weight|q|content)|poids ?net']],
  ['title', ['^nutrition ?facts']],
  ['perServingHeader', ['(?:per|/) ?serv|por[tcz]i?[oae]']],
];

const TERM_PATTERN = new RegExp(
  TERM_PATTERNS.map(([kind, patterns]) => `(?<${kind}>${patterns.join('|')})`).join('|'),
  'g',
);

/** `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase();
}

/** `text` must be the result of `normalizeText`. */
export function findTerms(text: string): (TextRange & { kind: TermKind })[] {
  return [...text.matchAll(TERM_PATTERN)].flatMap(({ 0: match, index, groups }) =>
    TERM_PATTERNS.filter(([kind]) => groups?.[kind]).map(([kind]) => ({
      kind,
      start: index,
      end: index + match.length,
    })),
  );
}
