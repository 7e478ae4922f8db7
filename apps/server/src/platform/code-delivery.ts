import type { CodeSent } from '@factory-ops/domain/auth/schemas';

export interface CodeDelivery {
  send(contact: string, code: string): Promise<CodeSent['deliveredBy']>;
}

export const consoleDelivery: CodeDelivery = {
  async send(contact: string, code: string): Promise<'console'> {
    process.stdout.write(`Sign-in code for ${contact}: ${code}\n`);
    return 'console';
  },
};
