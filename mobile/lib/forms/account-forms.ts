import { emailSchema, joinCodeSchema, signInCodeSchema } from '@leeway/core/api/contract';
import { t } from 'i18next';
import { z } from 'zod';
import { typedAs } from './typed-input';

export const emailFormSchema = z.object({
  email: typedAs(emailSchema, () => t('signIn.emailWrong')),
});

export const codeFormSchema = z.object({
  code: typedAs(signInCodeSchema, () => t('signIn.codeShape')),
});

export const joinFormSchema = z.object({
  code: typedAs(joinCodeSchema, () => t('family.codeShape')),
});
