import { splitWords } from './tokens';

const PREPARATIONS = `
  air baked battered blackened blanched blended boiled braised breaded brewed buttered canned charred
  chilled chopped cooked crumbed crumbled crushed cubed cured cut deep diced drained dried dry fried
  frozen glazed grated grilled ground halved heated iced instant marinated mashed melted microwave
  microwaved minced mixed oven pan peeled pickled pitted poached popped pureed raw reheated roast
  rotisserie salted sauteed scrambled seared seasoned shaved shelled shredded sliced slow smashed
  smoked spiced steamed stewed stir stuffed toasted tossed trimmed uncooked unsalted whipped wilted`;

const QUALITIES = `
  added assorted baby black boneless bottled brown cajun cheesy chewy chunky classic cold creamy
  crispy crunchy crusty dark decaf deli diet fat firm flavor flavored flavour flavoured floret free
  fresh full golden green hard healthy herb homemade hot keto lean leftover light lightly low mild
  natural organic original plain red reduced ripe savory savoury seedless sharp simple skinless
  skinny smooth soft spicy sticky strong sweet sweetened tender thinly traditional unsweet
  unsweetened vanilla vegan vegetarian warm weak white whole wild yellow zero 1% 2% 4% 5%
  asian chinese french indian italian japanese korean mediterranean mexican thai vietnamese`;

const BRANDS = `
  aldi applebee's arby's asda cadbury campbell's chipotle chobani coles costa costco dannon danone
  domino's dunkin fage greggs heinz hellmann's ihop kellogg's kfc kirkland kraft lidl lindt mcdonald's
  nando's oikos panera popeyes pret progresso quaker sabra sainsbury's starbucks subway tesco tyson
  walmart wendy's woolworths yoplait`;

/**
 * Words that qualify a food without naming one. A descriptor selects a more specific row where the
 * table has one ("fried egg") and is otherwise ignored ("fresh apple").
 */
export const DESCRIPTORS = new Set(splitWords(PREPARATIONS + QUALITIES + BRANDS));
