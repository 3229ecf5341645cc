import { announcesWork, isSectionHeading, isSubheading } from './headings';
import { readClause, type Statement } from './read-clause';
import { keyWords } from './same-work';
import { splitClauses } from './split-clauses';
import { LIST_OF_WORK, markBareWeight, readTableHeader, type TableHeader } from './table-header';

export interface Line {
  text: string;
  sentences: Statement[][];
  /** Nothing above this line bears on what follows it. */
  startsSection: boolean;
}

const keyOf = ({ title }: Statement): string => keyWords(title).join();

/** Whatever the page gives a weight is graded wherever it appears, however it is called. */
function gradeWeightedTitles(statements: readonly Statement[]): void {
  const weighted = new Set(
    statements.filter(({ isGraded, weightPct }) => isGraded && weightPct !== undefined).map(keyOf),
  );
  for (const statement of statements) statement.isGraded ||= weighted.has(keyOf(statement));
}

/** What each marked line says, given the table or list that it is in. */
export function readLines(texts: readonly string[]): Line[] {
  let table: TableHeader | null = null;
  const lines = texts.map((text): Line => {
    const header = readTableHeader(text);
    const startsSection = header !== null || isSectionHeading(text);
    if (startsSection) table = header ?? (announcesWork(text) ? LIST_OF_WORK : null);
    if (startsSection || isSubheading(text)) return { text, sentences: [], startsSection };
    const sentences = splitClauses(table?.hasWeights ? markBareWeight(text) : text).map((clauses) =>
      clauses.flatMap((clause) => readClause(clause, table)),
    );
    return { text, sentences, startsSection };
  });
  gradeWeightedTitles(lines.flatMap(({ sentences }) => sentences.flat()));
  return lines;
}
