import { useEffect, useState } from 'react';
import AppProviders from '@components/app/AppProviders';
import { getRuntime } from '@controllers/runtime';
import LayerHost from '@navigation/LayerHost';

/** The splash screen stays until the saved session is loaded. */
const App = ({ adapters, config }) => {
  const [controllers, setControllers] = useState(null);

  useEffect(() => {
    const runtime = getRuntime({ adapters, config });
    runtime.ready.catch(adapters.crashReporter.recordError).then(() => {
      setControllers(runtime.controllers);
      return adapters.display.hideSplash();
    });
  }, [adapters, config]);

  return (
    controllers && (
      <AppProviders adapters={adapters} controllers={controllers}>
        <LayerHost />
      </AppProviders>
    )
  );
};

export default App;
