/** The fields of MailDev's REST API that are used here. */
interface InboxMessage {
  id: string;
  read: boolean;
  subject: string;
  text: string;
  to: { address: string }[];
}

/** Returns the messages to `email`, oldest first. */
export async function listInboxMessages(inboxUrl: string, email: string): Promise<InboxMessage[]> {
  const messages: InboxMessage[] = await (await fetch(`${inboxUrl}/email`)).json();
  return messages.filter(({ to }) => to.some(({ address }) => address === email.toLowerCase()));
}
