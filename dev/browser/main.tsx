import { createRoot } from 'react-dom/client';
import { App } from '../../mobile/src/App';
import { parseBrowserConfig } from './browserConfig';
import { createBrowserServices } from './browserServices';

const services = createBrowserServices(
  parseBrowserConfig(window.location.search),
  document.getElementById('notifications')!,
);

createRoot(document.getElementById('root')!).render(
  <App services={services} />,
);
