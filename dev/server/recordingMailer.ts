import type { Mail, Mailer } from '../../server/src/mailer';

export class RecordingMailer implements Mailer {
  readonly sentMails: Mail[] = [];

  async sendMail(mail: Mail): Promise<void> {
    this.sentMails.push(mail);
  }
}
