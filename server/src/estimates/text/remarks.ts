import type { MatchedMention } from './matchMention';
import { readRemark, type FoodEdits } from './readRemark';
import type { VerbTerm } from './terms';

function applyEdits(mentions: MatchedMention[], edits: FoodEdits): MatchedMention[] {
  return mentions.map((mention) => ({
    ...mention,
    matches: mention.matches.map((match) => edits.get(match) ?? match),
  }));
}

/** Keeps only the unknown words of `remark`, and its food if that was not listed earlier. */
function markApplied(remark: MatchedMention, edits: FoodEdits): MatchedMention {
  return {
    ...remark,
    verbTerm: undefined,
    matches: remark.matches.filter((match) => edits.has(match)),
    unmatched: remark.matches.length > 0 ? remark.unmatched : [],
  };
}

export function markUnmatched(text: string, mention: MatchedMention): MatchedMention {
  const terms = mention.verbTerm ? [mention.verbTerm, ...mention.terms] : mention.terms;
  const start = Math.min(...terms.map((term) => term.start));
  const end = Math.max(...terms.map((term) => term.end));
  return { ...mention, matches: [], unmatched: [text.slice(start, end)] };
}

/**
 * Applies remarks such as "ate half" and "left the fries" to the foods before them. An ambiguous
 * remark changes nothing and is reported as unmatched.
 */
export function resolveRemarks(text: string, mentions: MatchedMention[]): MatchedMention[] {
  let resolved: MatchedMention[] = [];
  // The verb of "left the fries and the coke" covers both foods.
  let precedingVerbTerm: VerbTerm | undefined;
  for (const mention of mentions) {
    const isJoined = mention.link === 'and' || mention.link === 'or';
    const verbTerm = mention.verbTerm ?? (isJoined ? precedingVerbTerm : undefined);
    const edits = verbTerm && readRemark(mention, verbTerm, resolved);
    precedingVerbTerm = edits && mention.matches.length > 0 ? verbTerm : undefined;

    if (!edits) resolved.push(mention);
    else if (edits.size === 0) resolved.push(markUnmatched(text, mention));
    else resolved = applyEdits([...resolved, markApplied(mention, edits)], edits);
  }
  return resolved;
}
