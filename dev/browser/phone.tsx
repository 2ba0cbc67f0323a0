import { createRoot } from 'react-dom/client';
import App from '../../App';
import { browserDevice } from './device';
import { switchableNetwork } from './device/network';

const iconFont = new URL(
  '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
  import.meta.url,
);
document.fonts.add(new FontFace('MaterialDesignIcons', `url(${iconFont})`));

createRoot(document.getElementById('phone')!).render(
  <App
    device={browserDevice}
    settings={{ apiUrl: '/api', adapter: switchableNetwork }}
  />,
);
