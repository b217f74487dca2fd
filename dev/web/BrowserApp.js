import App from '../../src/App.js';
import { createServices } from './createServices.js';
import { setDeviceSetting } from './deviceSettings.js';
import { simulateFontScale } from './standIns/fontScale.js';

simulateFontScale();

const services = createServices();

// How the dev panel and the browser tests reach this phone.
window.devPhone = { services, setDeviceSetting };

const BrowserApp = () => <App services={services} />;

export default BrowserApp;
