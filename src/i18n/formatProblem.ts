import type { Problem } from '../domain/problem';

export type ProblemMessages<ParamsByCode> = {
  [Code in keyof ParamsByCode]: (params: ParamsByCode[Code]) => string;
};

export function formatProblem<ParamsByCode, Code extends keyof ParamsByCode>(
  problemMessages: ProblemMessages<ParamsByCode>,
  problem: Problem<ParamsByCode, Code>,
): string {
  return problemMessages[problem.code](problem.params);
}
