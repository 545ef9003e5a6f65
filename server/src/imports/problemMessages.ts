import type { ImportProblem } from '@arriero/core/imports/report';
import type { Problem } from '@arriero/core/refusal';

const MAX_PROBLEMS_IN_MESSAGE = 5;

function describeProblem({ row, column, cause, value }: ImportProblem): string {
  const location = [row ? `row ${row}` : 'file', column && `column "${column}"`].filter(Boolean);
  const description = `${location.join(', ')}: ${cause.replaceAll('_', ' ')}`;
  return value ? `${description} ("${value}")` : description;
}

/** The standard error body for a rejected file, for API clients that do not read `problems`. */
export function summarizeProblems(problems: ImportProblem[]): Problem {
  const descriptions = problems.slice(0, MAX_PROBLEMS_IN_MESSAGE).map(describeProblem);
  return { code: 'invalid', message: `Nothing was imported: ${descriptions.join('; ')}` };
}
