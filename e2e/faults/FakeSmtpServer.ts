import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { listenOnLoopback } from '@dev/production/productionBackend';

interface Email {
  recipient: string;
  subject: string;
}

/** Accepts every e-mail, and records its recipient and subject. */
export class FakeSmtpServer {
  private readonly emails: Email[] = [];
  private readonly smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, { envelope }, acceptEmail) => {
      const subject = /^Subject: (.*)$/m.exec(await text(stream))?.[1] ?? '';
      this.emails.push(...envelope.rcptTo.map(({ address }) => ({ recipient: address, subject })));
      acceptEmail();
    },
  });

  /** Resolves to the port. */
  start(): Promise<number> {
    // Tests kill the sender and cut its connection in the middle of a transaction.
    this.smtpServer.on('error', (error) => console.warn(`SMTP session failed: ${error.message}`));
    return listenOnLoopback(this.smtpServer.server);
  }

  /** Omits repeats, because e-mail is delivered at least once. */
  getSubjects(recipient: string): Set<string> {
    const emails = this.emails.filter((email) => email.recipient === recipient);
    return new Set(emails.map(({ subject }) => subject));
  }

  close(): void {
    this.smtpServer.server.close();
  }
}
