export const confirmLoss = async (question: string, detail: string): Promise<boolean> =>
  window.confirm(`${question}\n\n${detail}`);
