export const GRAMS_BY_MASS_UNIT = new Map(Object.entries({ g: 1, kg: 1000, oz: 28.35, lb: 453.6 }));

export const ML_BY_VOLUME_UNIT = new Map(
  Object.entries({
    ml: 1,
    cl: 10,
    l: 1000,
    'fl oz': 29.57,
    tsp: 4.93,
    tbsp: 14.79,
    cup: 236.6,
    pint: 473,
    quart: 946,
  }),
);

// The remaining sizes apply only to a food without a portion of that name.

export const ML_BY_INFORMAL_UNIT = new Map(
  Object.entries({
    bottle: 500,
    can: 355,
    carton: 250,
    dollop: 25,
    drizzle: 7,
    glass: 240,
    grande: 473,
    ladle: 120,
    mug: 300,
    schooner: 425,
    shot: 44,
    sip: 20,
    splash: 30,
    spoon: 15,
    squeeze: 7,
    tall: 355,
    venti: 591,
  }),
);

export const GRAMS_BY_INFORMAL_UNIT = new Map(
  Object.entries({ bite: 15, dash: 3, handful: 30, pinch: 0.4, sprinkle: 5 }),
);

/** Multiples of the food's usual portion. */
export const PORTION_COUNT_BY_UNIT = new Map(
  Object.entries({
    bag: 1,
    basket: 1,
    bit: 0.5,
    bowl: 1.3,
    box: 1,
    bunch: 1,
    container: 1,
    jar: 1,
    lot: 1.5,
    packet: 1,
    plate: 1.3,
    pot: 1,
    scoop: 1,
    serving: 1,
    side: 0.75,
    sliver: 0.5,
    tub: 1,
  }),
);

export const FACTOR_BY_SIZE = new Map(
  Object.entries({
    fun: 0.35,
    mini: 0.4,
    tiny: 0.5,
    kid: 0.6,
    personal: 0.6,
    little: 0.7,
    small: 0.7,
    thin: 0.7,
    medium: 1,
    generous: 1.3,
    big: 1.3,
    large: 1.3,
    heaped: 1.4,
    heaping: 1.4,
    thick: 1.4,
    'extra large': 1.5,
    xl: 1.5,
    jumbo: 1.6,
    giant: 1.7,
    huge: 1.7,
  }),
);

/** Units that measure a food. Any other unit counts pieces of it. */
export const MEASURE_UNITS = new Set(
  [
    GRAMS_BY_MASS_UNIT,
    ML_BY_VOLUME_UNIT,
    ML_BY_INFORMAL_UNIT,
    GRAMS_BY_INFORMAL_UNIT,
    PORTION_COUNT_BY_UNIT,
  ].flatMap((units) => [...units.keys()]),
);

const PIECE_UNITS =
  `ball bar block chunk clove cob cube ear fillet finger floret footlong hole knob leaf link pat
  patty piece pump rack rasher ring row segment sheet skewer sleeve slice spear square stack stalk
  stick strip wedge`.split(/\s+/);

/** As in "a 100 calorie pack". */
export const NUTRIENT_UNITS = ['kcal', 'kj', 'g protein'];

export const UNITS = [...MEASURE_UNITS, ...PIECE_UNITS, ...NUTRIENT_UNITS];

/** A size word does not scale these: a large 200 g potato weighs 200 g. */
export const EXACT_UNITS = new Set([
  'g',
  'kg',
  'oz',
  'lb',
  'ml',
  'cl',
  'l',
  'fl oz',
  ...NUTRIENT_UNITS,
]);
