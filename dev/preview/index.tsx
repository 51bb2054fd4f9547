import 'expo';
import {createRoot} from 'react-dom/client';
import App from '../../App';
import {createTransport} from '../../src/api/transport';
import {createDeviceStandIns} from '../standIns';
import {apiUrl, browserStandIns, createStoredPhone} from './browserStandIns';
import PreviewPage from './PreviewPage';
import {viewStandIns} from './viewStandIns';

const phone = createStoredPhone();
// End-to-end tests control the phone through this global.
Object.assign(window, {phone});

const root = createRoot(document.getElementById('root')!);

// Sheets fill their window, so the app runs in a phone-sized frame that loads this page with `?phone`.
if (new URLSearchParams(location.search).has('phone')) {
  const dependencies = {
    ...createTransport(apiUrl),
    ...createDeviceStandIns(phone),
    ...browserStandIns,
    views: viewStandIns,
  };
  root.render(<App dependencies={dependencies} />);
} else {
  root.render(<PreviewPage phone={phone} />);
}
