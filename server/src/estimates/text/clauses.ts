import type { Link } from './grammar';
import { isNounTerm, type Term, type VerbTerm } from './terms';

/** The terms between two links. `link` precedes them. */
export interface Clause {
  link: Link;
  /** Rises at each word that starts another course or meal, such as "then" or "lunch". */
  courseIndex: number;
  verbTerm?: VerbTerm;
  terms: Term[];
}

export function splitClauses(terms: Term[]): Clause[] {
  let clause: Clause = { link: 'comma', courseIndex: 0, terms: [] };
  const clauses = [clause];
  const startClause = (link: Link): void => {
    clause = { link, courseIndex: clause.courseIndex + (link === 'then' ? 1 : 0), terms: [] };
    clauses.push(clause);
  };

  for (const term of terms) {
    if (term.kind === 'link') {
      startClause(term.link);
    } else if (term.kind === 'verb') {
      // A verb ends "10 nuggets" in "10 nuggets ate 6", but belongs to the number in "4 left".
      if (clause.verbTerm || clause.terms.some(isNounTerm)) startClause('comma');
      clause.verbTerm = term;
    } else {
      clause.terms.push(term);
    }
  }
  // "Left it" has no terms but affects the meal, whereas "ate it" does not.
  return clauses.filter(
    ({ terms, verbTerm }) =>
      terms.length > 0 || verbTerm?.verb === 'left' || verbTerm?.verb === 'leftSome',
  );
}
