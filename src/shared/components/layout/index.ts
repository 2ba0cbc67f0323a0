export { Beside } from './Beside';
export { Page, pageContent } from './Page';
