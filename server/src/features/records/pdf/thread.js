// A thread does not inherit the server's TypeScript loader.
import { tsImport } from 'tsx/esm/api';

export default tsImport('./typeset.ts', import.meta.url).then(
  ({ typeset }) => typeset,
);
