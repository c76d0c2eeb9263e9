import { useEffect, useState } from 'react';
import { launch } from './src/launch';
import Root from './src/Root';

const App = () => {
  const [store, setStore] = useState(null);
  useEffect(() => {
    launch().then(setStore);
  }, []);
  return store && <Root store={store} />;
};

export default App;
