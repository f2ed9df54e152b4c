import {useLayoutEffect, useRef, useState} from 'react';
import App from '../../src/App';
import {AutomationLane} from './AutomationLane';

const CHORD_NOTES = [48, 55, 64];
const CHANNEL = 1;
const VELOCITY = 100;

// The browser's resize handle writes the same two properties.
function resizeElement(element, width, height) {
  element.style.width = `${width}px`;
  element.style.height = `${height}px`;
}

/** One instance's view, with the controls that a host puts around it. */
export function PluginWindow({instance, browserServices}) {
  const {id, name, audioEngine} = instance;
  const viewRef = useRef(null);
  const [isViewOpen, setIsViewOpen] = useState(true);
  const [isChordHeld, setIsChordHeld] = useState(false);
  const [sizeText, setSizeText] = useState('');
  const [services] = useState(() => ({
    ...browserServices,
    audioEngine,
    instance: {
      id,
      isPlugin: true,
      setPreferredViewSize: (width, height) =>
        viewRef.current && resizeElement(viewRef.current, width, height),
    },
  }));

  useLayoutEffect(() => {
    const {viewSize} = instance;
    resizeElement(viewRef.current, viewSize.width, viewSize.height);
    const observer = new ResizeObserver(([{contentRect}]) => {
      viewSize.width = Math.round(contentRect.width);
      viewSize.height = Math.round(contentRect.height);
      setSizeText(`${viewSize.width} × ${viewSize.height}`);
    });
    observer.observe(viewRef.current);
    return () => observer.disconnect();
  }, [instance]);

  function toggleChord() {
    const sendNote = isChordHeld ? audioEngine.noteOff : audioEngine.noteOn;
    CHORD_NOTES.forEach(note => sendNote(note, CHANNEL, VELOCITY));
    setIsChordHeld(!isChordHeld);
  }

  return (
    <section className="window" aria-label={name}>
      <header className="bar">
        <h2>{name}</h2>
        <span className="note">{sizeText}</span>
        <button aria-pressed={isChordHeld} onClick={toggleChord}>
          Play chord
        </button>
        <button onClick={() => setIsViewOpen(!isViewOpen)}>
          {isViewOpen ? 'Close view' : 'Open view'}
        </button>
      </header>
      <AutomationLane audioEngine={audioEngine} />
      <div className="view" ref={viewRef}>
        {isViewOpen ? (
          <App services={services} />
        ) : (
          <p className="closed-view">The engine runs with its view closed.</p>
        )}
      </div>
    </section>
  );
}
