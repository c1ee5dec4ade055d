import { splitPhrases } from '../../foods/bundled/tokens';

const FLAVORS = splitPhrases(`
  almond, apple, apricot, banana, berry, blackberry, blueberry, caramel, cherry, chocolate,
  chocolate chip, cinnamon, coconut, cranberry, fruit, garlic, ginger, grape, hazelnut, honey,
  lemon, lime, mango, maple, mint, mocha, orange, peach, peanut, peanut butter, pear, pecan,
  pineapple, pistachio, pomegranate, pumpkin, raisin, raspberry, strawberry, walnut, watermelon`);

const FLAVORED_FOODS = splitPhrases(`
  bar, biscuit, bread, brownie, cake, candy, cereal, cheerios, cheesecake, chocolate, cookie,
  creamer, crumble, donut, dressing, frappuccino, gelato, ice cream, jam, jello, jelly, juice,
  kombucha, latte, lemonade, milkshake, muffin, pancake, pie, powder, pudding, sauce, scone,
  shake, smoothie, soda, sorbet, syrup, tea, vinaigrette, yogurt`);

/** Nouns that follow a brand or variety which names the food by itself. */
const BRANDED_FOODS = splitPhrases(`
  bar, beer, biscuit, cereal, cookie, cracker, drink, noodle, shake, soda, wine, yogurt`);

const MAIN_FILLINGS = splitPhrases(`
  beef, brisket, carne asada, carnitas, chicken, chorizo, crab, fish, ham, lamb, meat, mince,
  pepperoni, pork, salami, salmon, shrimp, steak, tofu, tuna, turkey`);

const OTHER_FILLINGS = splitPhrases(`
  avocado, bacon, bean, brie, broccoli, carrot, cauliflower, cheddar, cheese, chickpea, egg, feta,
  hummus, leek, lentil, mozzarella, mushroom, onion, peanut butter, potato, pumpkin, ricotta,
  sausage, spinach, tomato, vegetable`);

/** After "sandwich with", these are served beside it, although they end with a filling. */
const SIDE_DISHES = splitPhrases(`
  baked bean, boiled egg, broccoli, carrot, cauliflower, cottage cheese, green bean, potato,
  string cheese`);

const MIXED_DISHES = splitPhrases(`
  biryani, bowl, burrito, casserole, chili, chow mein, curry, dumpling, empanada, enchilada,
  fajita, frittata, gyro, jerky, kebab, korma, laksa, lasagna, masala, meatball, meatloaf,
  nugget, omelet, pad thai, pasty, pho, pie, pizza, quesadilla, quiche, ramen, ravioli, samosa,
  schnitzel, shawarma, soup, stew, stir fry, sushi, sushi roll, tamale`);

/** What holds the fillings of each dish that is assembled from them. */
export const BASE_BY_FILLED_DISH = new Map(
  Object.entries({
    burger: 'bun',
    panini: 'ciabatta',
    roll: 'bread roll',
    sandwich: 'sandwich bread',
    'street taco': 'corn tortilla',
    sub: 'sub roll',
    taco: 'corn tortilla',
    toastie: 'sandwich bread',
    wrap: 'tortilla wrap',
  }),
);

/** Names that say nothing about the contents, so that listed contents replace the table's. */
const CONTAINER_DISHES = splitPhrases('panini, sandwich, sub, toastie, wrap');

/** Names whose row assumes a main filling, so that a named one replaces it. */
const DISHES_WITH_DEFAULT_FILLING = splitPhrases(
  'burrito, enchilada, soft taco, street taco, sushi, sushi roll, taco',
);

const DISHES_WITH_VARIETIES = [
  ...DISHES_WITH_DEFAULT_FILLING,
  ...splitPhrases('burger, panini, pizza, quesadilla, sandwich, sub, toastie, wrap'),
];

export function endsWithAny(phrase: string, nouns: string[]): boolean {
  return nouns.some((noun) => ` ${phrase}`.endsWith(` ${noun}`));
}

export function isFlavor(phrase: string): boolean {
  return endsWithAny(phrase, FLAVORS);
}

export function isFlavoredFood(phrase: string): boolean {
  return endsWithAny(phrase, FLAVORED_FOODS);
}

export function isBrandedFood(phrase: string): boolean {
  return endsWithAny(phrase, BRANDED_FOODS);
}

export function isMainFilling(phrase: string): boolean {
  return endsWithAny(phrase, MAIN_FILLINGS);
}

export function isFilling(phrase: string): boolean {
  return isMainFilling(phrase) || endsWithAny(phrase, OTHER_FILLINGS);
}

export function isSideDish(phrase: string): boolean {
  return endsWithAny(phrase, SIDE_DISHES);
}

export function isMixedDish(phrase: string): boolean {
  return endsWithAny(phrase, MIXED_DISHES);
}

export function isFilledDish(phrase: string): boolean {
  return endsWithAny(phrase, [...BASE_BY_FILLED_DISH.keys()]);
}

export function isContainerDish(phrase: string): boolean {
  return CONTAINER_DISHES.includes(phrase);
}

export function hasDefaultFilling(phrase: string): boolean {
  return DISHES_WITH_DEFAULT_FILLING.includes(phrase);
}

export function hasVarieties(phrase: string): boolean {
  return DISHES_WITH_VARIETIES.includes(phrase);
}
