import * as contract from '@leeway/core/api/contract';
import type { AnyRecord } from '@leeway/core/records/schema';
import type { z } from 'zod';
import { RequestFailure } from './request-failure';
import type { Call, Transport } from './transport';

/** The API's routes, typed. Every failure is a `RequestFailure`, and every reply is checked. */
export class Backend {
  constructor(
    private readonly transport: Transport,
    private readonly token?: string,
    private readonly onTokenRefused?: (why: 'signed-out' | 'account-deleted') => void,
  ) {}

  requestCode(email: string): Promise<contract.CodeReply> {
    return this.call('POST', '/auth/code', contract.codeReplySchema, { email });
  }

  verifyCode(request: contract.VerifyRequest): Promise<contract.SignInReply> {
    return this.call('POST', '/auth/verify', contract.signInReplySchema, request);
  }

  exchangeIdentity(
    provider: 'apple' | 'google',
    request: contract.AppleRequest | contract.GoogleRequest,
  ): Promise<contract.SignInReply> {
    return this.call('POST', `/auth/${provider}`, contract.signInReplySchema, request);
  }

  signOut(): Promise<unknown> {
    return this.call('POST', '/auth/sign-out', contract.doneReplySchema);
  }

  account(): Promise<contract.Account> {
    return this.call('GET', '/me', contract.accountSchema);
  }

  recordPurchase(plan: contract.Tier): Promise<contract.Account> {
    return this.call('PUT', '/me/plan', contract.accountSchema, { plan });
  }

  deleteAccount(): Promise<unknown> {
    return this.call('DELETE', '/me', contract.doneReplySchema);
  }

  push(records: readonly AnyRecord[]): Promise<contract.PushReply> {
    return this.call('POST', '/sync/push', contract.pushReplySchema, { records });
  }

  pull(since: number): Promise<contract.PullReply> {
    return this.call('GET', `/sync/pull?since=${since}`, contract.pullReplySchema);
  }

  listen(onNews: () => void): () => void {
    return this.transport.listen(this.token ?? '', onNews);
  }

  family(): Promise<contract.FamilyReply> {
    return this.call('GET', '/family', contract.familyReplySchema);
  }

  joinFamily(code: string): Promise<contract.Account> {
    return this.call('POST', '/family/join', contract.accountSchema, { code });
  }

  leaveFamily(): Promise<contract.Account> {
    return this.call('POST', '/family/leave', contract.accountSchema);
  }

  removeStudent(familyId: string, studentId: string): Promise<contract.FamilyReply> {
    return this.call(
      'DELETE',
      `/family/${familyId}/students/${studentId}`,
      contract.familyReplySchema,
    );
  }

  tonight(familyId: string, studentId: string): Promise<contract.TonightReply> {
    const path = `/family/${familyId}/students/${studentId}/tonight`;
    return this.call('GET', path, contract.tonightReplySchema);
  }

  extract(request: contract.ExtractRequest): Promise<contract.ExtractReply> {
    return this.call('POST', '/scan/extract', contract.extractReplySchema, request);
  }

  private async call<Reply>(
    method: Call['method'],
    path: string,
    replySchema: z.ZodType<Reply>,
    body?: unknown,
  ): Promise<Reply> {
    const answer = await this.transport
      .send({ method, path, token: this.token, body })
      .catch(() => {
        throw new RequestFailure('offline');
      });
    if (answer.ok) {
      const reply = replySchema.safeParse(answer.body);
      if (reply.success) return reply.data;
    }
    const { error, refused } = contract.errorReplySchema.safeParse(answer.body).data ?? {};
    if (error === 'signed-out' || error === 'account-deleted') this.onTokenRefused?.(error);
    throw new RequestFailure(error ?? 'unreadable-reply', refused);
  }
}
