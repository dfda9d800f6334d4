import { listInboxMessages } from './listInboxMessages';
import { pollUntilDefined } from './pollUntilDefined';

const EMAIL_TIMEOUT_MS = 30_000;
const CODE_PATTERN = /\b\d{6}\b/;

/**
 * Waits for an unread message to `email` and returns the code in it. The message is marked as read,
 * so a second call waits for the next one.
 */
export async function readEmailCode(inboxUrl: string, email: string): Promise<string> {
  const message = await pollUntilDefined(`a message to ${email}`, EMAIL_TIMEOUT_MS, async () => {
    return (await listInboxMessages(inboxUrl, email)).findLast(({ read }) => !read);
  });
  // MailDev marks a message as read when it is requested by id.
  await fetch(`${inboxUrl}/email/${message.id}`);

  const code = message.text.match(CODE_PATTERN)?.[0];
  if (code === undefined) {
    throw new Error(`The message to ${email} does not match ${CODE_PATTERN}: ${message.text}`);
  }
  return code;
}
