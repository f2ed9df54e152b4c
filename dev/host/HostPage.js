import {useEffect, useState} from 'react';
import {PluginWindow} from './PluginWindow';
import {closeSession, reopenSession, saveSession} from './session';
import {Transport} from './Transport';

export function HostPage({environment, initialSession}) {
  const [session, setSession] = useState(initialSession);
  const [status, setStatus] = useState({text: 'New project', isBusy: false});
  const {instances, tempoBpm} = session;

  useEffect(() => {
    // For the browser's console and the end-to-end tests.
    window.pluginInstances = instances;
    return () => closeSession({instances});
  }, [instances]);

  async function runProjectAction(action, successText) {
    setStatus({text: 'Working…', isBusy: true});
    const text = await action().then(
      () => successText,
      error => error.message,
    );
    setStatus({text, isBusy: false});
  }

  const saveProject = () =>
    runProjectAction(() => saveSession(environment, session), 'Project saved');
  const reopenProject = () =>
    runProjectAction(
      () => reopenSession(environment).then(setSession),
      'Project reopened',
    );

  return (
    <div className="host">
      <header className="bar">
        <h1>Plug-in host</h1>
        <Transport
          key={session.id}
          audioContext={environment.runtime.audioContext}
          instances={instances}
          tempoBpm={tempoBpm}
          onTempoChange={value => setSession({...session, tempoBpm: value})}
        />
        <span className="note" role="status">
          {status.text}
        </span>
        <button disabled={status.isBusy} onClick={saveProject}>
          Save project
        </button>
        <button disabled={status.isBusy} onClick={reopenProject}>
          Reopen project
        </button>
      </header>
      <main className="workspace">
        {instances.map(instance => (
          <PluginWindow
            key={instance.id}
            instance={instance}
            browserServices={environment.services}
          />
        ))}
      </main>
    </div>
  );
}
