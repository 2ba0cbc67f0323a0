import { Copy } from './Copy';
import { useAnnouncement } from './Notice';

export function FieldProblem({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  return message ? (
    <Copy role="alert" kind="label" ink="danger">
      {message}
    </Copy>
  ) : null;
}
