import '../preparePage';
import {createRoot} from 'react-dom/client';
import {loadAudioRuntime} from '../engine/browser/loadAudioRuntime';
import {createBrowserServices} from '../services';
import {HostPage} from './HostPage';
import {createSession} from './session';

async function startHost() {
  const environment = {
    runtime: await loadAudioRuntime(),
    services: createBrowserServices(),
  };
  createRoot(document.getElementById('root')).render(
    <HostPage
      environment={environment}
      initialSession={await createSession(environment)}
    />,
  );
}

startHost();
