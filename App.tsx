import {useState} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import MotionProvider from './src/components/ui/MotionProvider';
import OverlayProvider from './src/components/ui/OverlayProvider';
import ToastProvider from './src/components/ui/ToastProvider';
import RootNavigator from './src/navigation/RootNavigator';
import {createAppStore} from './src/redux/store';
import type {AppDependencies} from './src/types/dependencies';
import {DependenciesContext} from './src/utils/dependenciesContext';

interface Props {
  dependencies: AppDependencies;
}

const App = ({dependencies}: Props) => {
  const [{store, persistor}] = useState(() => createAppStore(dependencies));

  return (
    <DependenciesContext value={dependencies}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StatusBar barStyle="dark-content" />
            <PersistGate persistor={persistor}>
              <MotionProvider>
                <OverlayProvider>
                  <ToastProvider>
                    <RootNavigator />
                  </ToastProvider>
                </OverlayProvider>
              </MotionProvider>
            </PersistGate>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </DependenciesContext>
  );
};

export default App;
