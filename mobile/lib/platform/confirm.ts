import { showDialog } from './dialog';

export interface Question {
  question: string;
  detail: string;
  /** The label of the button that goes ahead. */
  action: string;
}

export const confirmLoss = (question: string, detail: string, action: string): Promise<boolean> =>
  new Promise((resolve) => showDialog({ question, detail, action }, resolve));
