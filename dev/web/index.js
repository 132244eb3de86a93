import { registerRootComponent } from 'expo';
import App from '../../App';
import { createBrowserServices } from './browser-services';
import { DevPanel } from './DevPanel';
import './page.css';

const services = createBrowserServices();

function DevPage() {
  return (
    <div className="dev-page">
      <DevPanel />
      <main className="dev-phone">
        <App services={services} />
      </main>
    </div>
  );
}

registerRootComponent(DevPage);
