import type { Question } from './confirm';

export const showDialog = (
  { question, detail }: Question,
  onAnswer: (yes: boolean) => void,
): void => onAnswer(window.confirm(`${question}\n\n${detail}`));
