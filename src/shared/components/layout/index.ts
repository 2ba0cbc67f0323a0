export { Beside } from './Beside';
export { useFieldAnchor, useFieldAnchors } from './fieldAnchors';
export { Page, pageContent } from './Page';
