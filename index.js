import {registerRootComponent} from 'expo';
import App from './App';
import {createNativeDependencies} from './src/native/dependencies';

// Android can start this file with no screen, for a notification event, so the
// adapters are created here and not in a component.
const dependencies = createNativeDependencies({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  googleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY,
});

function Root() {
  return <App dependencies={dependencies} />;
}

registerRootComponent(Root);
