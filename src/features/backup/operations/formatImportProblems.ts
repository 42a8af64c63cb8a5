import type { FileProblem } from '../../../formats/fileProblem';
import type { ItemNotice, NoticeProblem } from '../../../formats/importNotice';
import { formatProblem } from '../../../i18n/formatProblem';
import type { Messages } from '../../../i18n/messages';

function formatReason(problem: NoticeProblem, messages: Messages): string {
  switch (problem.code) {
    case 'validationFailed':
      return formatProblem(messages.validation, problem.params.problem);
    case 'fileRefused':
      return formatProblem(messages.importProblems.fileCauses, problem.params.problem);
    default:
      return formatProblem(messages.importProblems.itemReasons, problem);
  }
}

function getRefusalTitle({ code }: FileProblem, { refusalTitles }: Messages['importProblems']): string {
  switch (code) {
    case 'newerVersion':
    case 'fileTooLarge':
    case 'exportTooLarge':
      return refusalTitles[code];
    default:
      return refusalTitles.invalidFile;
  }
}

/** The two lines for the problem of a `FileRefusedError`. */
export function formatRefusal(problem: FileProblem, { importProblems }: Messages): { title: string; cause: string } {
  return { title: getRefusalTitle(problem, importProblems), cause: formatProblem(importProblems.fileCauses, problem) };
}

/** The two lines of a row in a preview or result list. */
export function formatNotice({ subject, problem }: ItemNotice, messages: Messages): { title: string; reason: string } {
  return {
    title: subject.name || messages.importProblems.unnamedSubjects[subject.kind](subject.index + 1),
    reason: formatReason(problem, messages),
  };
}
