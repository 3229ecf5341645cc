import type { CodeReply } from '@leeway/core/api/contract';
import { createTransport } from 'nodemailer';

export const CODE_LIFE_MIN = 10;

export interface CodeSender {
  delivery: CodeReply['delivery'];
  send(email: string, code: string): Promise<void>;
}

export const terminalSender: CodeSender = {
  delivery: 'terminal',
  send: async (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
};

export function mailSender(smtpUrl: string, from: string): CodeSender {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 20_000,
  });
  return {
    delivery: 'mail',
    async send(email, code) {
      await transport.sendMail({
        from,
        to: { name: '', address: email },
        subject: `${code} is your Leeway sign-in code`,
        text: `Your Leeway sign-in code is ${code}.\n\nIt works once, for ${CODE_LIFE_MIN} minutes.\nIf you did not ask for it, you can ignore this message.\n`,
      });
    },
  };
}
