import { useEffect, useState } from 'react';
import type { ReceivedMail } from '../inbox';

type Listed = Omit<ReceivedMail, 'attachments'> & { attachments: string[] };

export const withLinks = (text: string) =>
  text.split(/(http\S+)/).map((part, index) =>
    index % 2 ? (
      <a key={index} href={part} target="_blank" rel="noreferrer">
        {part}
      </a>
    ) : (
      part
    ),
  );

export function InboxList() {
  const [mail, setMail] = useState<Listed[]>([]);

  useEffect(() => {
    const timer = setInterval(
      () =>
        fetch('/dev/inbox')
          .then(reply => reply.json())
          .then(setMail, () => {}),
      1000,
    );
    return () => clearInterval(timer);
  }, []);

  if (mail.length === 0) {
    return <p>No mail yet.</p>;
  }
  return mail
    .map(({ subject, to, text, attachments }, index) => (
      <details key={index} open={index === mail.length - 1}>
        <summary>
          <b>{subject}</b> to {to.join()}
        </summary>
        <p>{withLinks(text)}</p>
        {attachments.length > 0 && <p>Attached: {attachments.join()}</p>}
      </details>
    ))
    .reverse();
}
