export const STOP_WORDS = `
  i, i've, i'm, we, me, my, our, his, her, their, the, some, any, all, both, everything, of,
  out of, it, that, this, them, those, have, having, has, eating, drink, could, got, grabbed,
  ordered, made, make, snacked, was, were, is, just, only, about, around, approx, approximately,
  roughly, maybe, like, ish, think, very, really, so, quick, for, from, at, as, to, x, today,
  yesterday, morning, afternoon, evening, night, last, earlier, work, home, home made, restaurant,
  cafe, takeaway, takeout, take out, store bought, regular, normal, standard, level, size, sized,
  style, total, rare, well done, medium rare, neat, on the rocks, on the side, on top, to go`;

export const COURSE_PHRASES = `
  then, and then, also, after, followed by, later, tonight, this morning, this afternoon,
  this evening, breakfast, brunch, lunch, dinner, supper, snack, dessert, for tea`;

export const EATING_VERBS = [
  'ate',
  'eat',
  'eaten',
  'had',
  'drank',
  'finished',
  'manage',
  'managed',
];

export const LEAVING_PHRASES = `
  left, left out, left off, saved, threw away, threw out, gave away, skipped the, didn't eat,
  did not eat, couldn't eat, didn't drink, didn't touch, none of, all but, all except,
  everything but, everything except, could not eat, did not drink, did not touch`;

export const UNFINISHED_PHRASES = `
  left some, didn't finish, did not finish, couldn't finish, could not finish, didn't eat all,
  couldn't eat all`;

/** Qualifiers that are not `DESCRIPTORS`, because their words also name or distinguish foods. */
export const DESCRIPTOR_PHRASES = `
  greek, whole wheat, whole grain, multigrain, wheat, sugar free, no sugar added,
  no added sugar, low sugar, zero sugar, gluten free, dairy free, lactose free, low carb,
  low kcal, low sodium, high protein, high fiber, grass fed, free range, plant based,
  extra lean, extra firm, bone in, skin on, thin crust, deep dish, stuffed crust, air fryer,
  burger king, chick fil a, five guys, in and out, jimmy dean, olive garden, panda express,
  papa john's, pizza hut, taco bell, tim hortons, trader joe's, ben and jerry's, 5 guys,
  7 eleven, left over, more`;
