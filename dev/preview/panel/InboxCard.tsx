import { useEffect, useState } from 'react';
import type { InboxMessage } from '../../../e2e/support/api';
import { TEST_LOGINS } from '../../testLogins';
import { query } from '../query';
import { Card, CopyButton } from './controls';

const POLL_INTERVAL_MS = 1_500;
const VISIBLE_MESSAGE_COUNT = 3;

/** Resolves with null when the inbox does not answer. */
async function fetchMessages(): Promise<InboxMessage[] | null> {
  try {
    const response = await fetch(`${query.inboxUrl}/messages`);
    return (await response.json()).messages;
  } catch {
    return null;
  }
}

function Message({ to, subject, text, code }: InboxMessage) {
  return code ? (
    <div className="row">
      <small>Code for {to}</small>
      <CopyButton text={code} />
    </div>
  ) : (
    <details>
      <summary>
        {to}: {subject}
      </summary>
      <p>{text}</p>
    </details>
  );
}

export function InboxCard() {
  const [messages, setMessages] = useState<InboxMessage[] | null>([]);

  useEffect(() => {
    const timer = setInterval(() => fetchMessages().then(setMessages), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <Card title="Test logins">
        <p>A sample team. Click an address to copy it.</p>
        {Object.entries(TEST_LOGINS).map(([role, email]) => (
          <div key={role} className="row capitalized">
            {role}
            <CopyButton text={email} />
          </div>
        ))}
      </Card>
      <Card title="Inbox">
        {messages === null && (
          <p>
            No inbox answers at {query.inboxUrl}. Is <code>npm run dev</code> running?
          </p>
        )}
        {messages?.length === 0 && <p>Sign-in codes and invitations appear here.</p>}
        {messages?.slice(0, VISIBLE_MESSAGE_COUNT).map((message) => (
          <Message key={message.receivedAt + message.to} {...message} />
        ))}
      </Card>
    </>
  );
}
